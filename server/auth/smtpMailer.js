import { createTransport } from 'nodemailer'

// Nodemailer would wait for minutes, and the phone waits 10 s.
const TIMEOUT_MS = 6000

export function smtpMailer(url, from) {
  const timeouts = {
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  }
  return createTransport({ url, ...timeouts }, { from })
}
