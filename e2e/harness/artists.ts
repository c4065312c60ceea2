import { randomUUID } from 'node:crypto'

import { type AxiosError } from 'axios'

import {
  type Business,
  type BusinessCreate,
  createBusiness,
  getAccount,
  getBusiness,
  signIn,
  type TokenPair,
} from '@/api/generated'
import { type Client, createClient } from '@/api/generated/client'

import { getApiUrl } from './environment'
import { TIME_ZONE } from './time'

type Credentials = { email: string; password: string }

export type Account = Credentials & {
  id: string
  /** Pass it to a function of the generated SDK: `listClients({ client: artist.client })`. */
  client: Client
}

export type Artist = Account & {
  business: Business
  /** The id of a record that the demo registered, such as `getDemoId('bookings', 'wedding')`. */
  getDemoId: (tableName: string, key: string) => string
}

/** A copy of the demo business on the server. */
export type DemoCopy = Credentials & { record_ids: Record<string, Record<string, string>> }

function createApiClient(accessToken?: string): Client {
  const client = createClient({ baseURL: getApiUrl(), auth: accessToken, throwOnError: true })
  client.instance.interceptors.response.use(undefined, (error: AxiosError) => {
    error.message += `: ${error.config?.url} ${JSON.stringify(error.response?.data)}`
    throw error
  })
  return client
}

async function postDevRoute<Result>(routePath: string, body?: object): Promise<Result> {
  return (await createApiClient().instance.post<Result>(getApiUrl() + routePath, body)).data
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`
}

/** Signs in as one more device. */
export async function createTokens({ email, password }: Credentials): Promise<TokenPair> {
  return (await signIn({ client: createApiClient(), body: { email, password } })).data
}

async function signInAccount(credentials: Credentials): Promise<Account> {
  const client = createApiClient((await createTokens(credentials)).access_token)
  const { data } = await getAccount({ client })
  return { id: data.id, email: credentials.email, password: credentials.password, client }
}

function toArtist(account: Account, business: Business, ids: DemoCopy['record_ids']): Artist {
  function getDemoId(tableName: string, key: string): string {
    const id = ids[tableName]?.[key]
    if (id) return id
    const keys = Object.keys(ids[tableName] ?? {}).join(', ')
    throw new Error(`No demo record has key="${key}" in table ${tableName}. Keys: ${keys}`)
  }
  return { ...account, business, getDemoId }
}

/** A verified user without a business. */
export async function createAccount(): Promise<Account> {
  return signInAccount(await postDevRoute('/dev/accounts', { email: createEmail() }))
}

/** A verified user with an empty, unpublished business. */
export async function createArtist(values: Partial<BusinessCreate> = {}): Promise<Artist> {
  const account = await createAccount()
  const body = {
    name: 'Ada Lane Makeup',
    artist_name: 'Ada Lane',
    slug: `ada-lane-${randomUUID().slice(0, 6)}`,
    country: 'US',
    currency: 'USD',
    timezone: TIME_ZONE,
    ...values,
  }
  return toArtist(account, (await createBusiness({ client: account.client, body })).data, {})
}

export function createDemoCopy(): Promise<DemoCopy> {
  return postDevRoute('/dev/demo')
}

/** A copy of the demo whose names are padded to 60 characters. */
export function createLongNameDemoCopy(): Promise<DemoCopy> {
  return postDevRoute('/dev/demo/long-names')
}

/** A business with the benchmark's large data. It has no registered records. */
export function createLargeAccount(): Promise<DemoCopy> {
  return postDevRoute('/dev/large-account')
}

export async function signInDemoArtist(demoCopy: DemoCopy): Promise<Artist> {
  const account = await signInAccount(demoCopy)
  const { data: business } = await getBusiness({ client: account.client })
  return toArtist(account, business, demoCopy.record_ids)
}

/** The owner of a private copy of the demo business. */
export async function createDemoArtist(): Promise<Artist> {
  return signInDemoArtist(await createDemoCopy())
}
