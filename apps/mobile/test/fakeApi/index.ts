export { FakeApi } from './FakeApi'
export { FAKE_API_URL, FakeNetwork } from './FakeNetwork'
export { HttpError } from './routing'
