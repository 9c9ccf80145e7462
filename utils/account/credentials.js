export const CODE_DIGITS = 6
export const CODE_LIFE_MINUTES = 10
// The most that SMTP carries.
const LONGEST_EMAIL_CHARACTERS = 254

// One plain address. Commas, quotes and brackets would let it name further recipients.
const MAILBOX = /^[^@,;:<>()[\]\\"\0- ]+$/
const DOMAIN = /^([a-z\d\u00a1-\uffff-]+\.)+[a-z\d\u00a1-\uffff-]{2,}$/
const CODE = new RegExp(`^\\d{${CODE_DIGITS}}$`)

/** The address as an account is filed under it, or null if the text is not an address. */
export function readEmail(text) {
  const email = text.replace(/\s/g, '').toLowerCase()
  const [mailbox, domain = '', ...rest] = email.split('@')
  const isSound = email.length <= LONGEST_EMAIL_CHARACTERS && rest.length === 0
  return isSound && MAILBOX.test(mailbox) && DOMAIN.test(domain) ? email : null
}

/** The digits of a typed or pasted code, or null if there are too few or too many. */
export function readCode(text) {
  const code = text.replace(/\D/g, '')
  return CODE.test(code) ? code : null
}
