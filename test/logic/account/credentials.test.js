import * as fc from 'fast-check'

import { readCode, readEmail } from '../../../utils/account/credentials'

test('case and spaces around an address make no difference', () => {
  const spaces = fc.constantFrom('', ' ', '\u00a0', '\t', '\r\n')

  fc.assert(
    fc.property(fc.emailAddress(), spaces, spaces, (email, before, after) => {
      expect(readEmail(before + email.toUpperCase() + after)).toBe(email)
    })
  )
})

test('an address may have accents', () => {
  expect(readEmail('Aube@Lumière.example')).toBe('aube@lumière.example')
})

test.each([
  '',
  'sunset',
  'sunset@example',
  'sunset@example,com',
  'sunset@example..com',
  '@example.com',
  'a@b@example.com',
  'a,b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('"%s" is not an address', (text) => {
  expect(readEmail(text)).toBeNull()
})

test.each(['048213', ' 048 213\n', '048-213', '048213 is your Rimlight code'])(
  '%j is read as the code',
  (text) => {
    expect(readCode(text)).toBe('048213')
  }
)

test.each(['48213', '0482130'])('%s is not a code', (text) => {
  expect(readCode(text)).toBeNull()
})
