import { expect } from '@playwright/test'

import { getApiUrl } from './environment'

export type Mail = {
  to: string
  subject: string
  text: string
  html: string | null
  attachments: string[]
  links: string[]
}

/** The mail that the worker has sent to `address`, newest first. */
export async function listMail(address: string): Promise<Mail[]> {
  const response = await fetch(`${getApiUrl()}/dev/mailbox?to=${encodeURIComponent(address)}`, {
    headers: { Accept: 'application/json' },
  })
  return ((await response.json()) as { items: Mail[] }).items
}

/** Polls the mailbox of `address` and resolves to the newest mail whose subject matches. */
export async function waitForMail(address: string, subjectPattern = /./): Promise<Mail> {
  await expect
    .poll(async () => (await listMail(address)).map((mail) => mail.subject), {
      message: `subjects of the mail to ${address}`,
      timeout: 60_000,
    })
    .toContainEqual(expect.stringMatching(subjectPattern))
  const mail = (await listMail(address)).find(({ subject }) => subjectPattern.test(subject))
  if (!mail) throw new Error(`No mail to ${address} matches ${String(subjectPattern)}`)
  return mail
}

/** The first link of `mail` that contains `substring`, such as `/manage/` or `code=`. */
export function findLink(mail: Mail, substring: string): string {
  const link = mail.links.find((candidate) => candidate.includes(substring))
  if (!link) throw new Error(`No link contains "${substring}" in: ${mail.text}`)
  return link
}
