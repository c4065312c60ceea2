import { findLinkCode } from './mailedLinks'

const CODE = 'aB3-_'.repeat(8) + 'xyz'

test.each([
  `https://brushbook.example/open/verify?code=${CODE}`,
  `Sign in: <brushbook://verify?code=${CODE}>.`,
])('finds the code in %s', (text) => {
  expect(findLinkCode(text, 'verify')).toBe(CODE)
})

test('ignores a link to another route', () => {
  expect(findLinkCode(`/open/reset-password?code=${CODE}`, 'verify')).toBeNull()
})
