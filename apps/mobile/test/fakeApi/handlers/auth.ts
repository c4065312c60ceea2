import { HttpError, type Handler, type Routes } from '../routing'

const mailExistingUser: Handler = ({ body }, { accounts }) => {
  const user = accounts.findUser(body.email)
  if (user) accounts.mailCode(user.email)
  return { email: body.email }
}

export const authRoutes: Routes = {
  'POST /auth/signup': (request, api) => {
    const email = String(request.body.email).toLowerCase()
    if (!api.accounts.findUser(email)) {
      api.accounts.addUser({ email, password: String(request.body.password), isVerified: false })
    }
    return mailExistingUser(request, api)
  },
  'POST /auth/signin': ({ body }, { accounts }) => {
    const user = accounts.findUser(body.email)
    if (!user || user.password !== body.password) throw new HttpError(401, 'invalid_credentials')
    if (!user.isVerified) throw new HttpError(403, 'email_unverified')
    return accounts.createLogin(user)
  },
  'POST /auth/resend': mailExistingUser,
  'POST /auth/magic': (request, api) => {
    const email = String(request.body.email).toLowerCase()
    if (!api.accounts.findUser(email)) api.accounts.addUser({ email, isVerified: false })
    return mailExistingUser(request, api)
  },
  'POST /auth/forgot-password': mailExistingUser,
  'POST /auth/verify': ({ body }, { accounts }) =>
    accounts.createLogin(accounts.redeemCode(body.code)),
  'POST /auth/reset-password': ({ body }, { accounts }) => {
    const user = accounts.redeemCode(body.code)
    user.password = String(body.password)
    return accounts.createLogin(user)
  },
  'POST /auth/refresh': ({ body }, { accounts }) => {
    const user = accounts.endLogin(body.refresh_token)
    if (!user) throw new HttpError(401, 'token_revoked')
    return accounts.createLogin(user)
  },
  'POST /auth/signout': ({ body }, { accounts }) => {
    accounts.endLogin(body.refresh_token)
  },
}
