import { CODE_LIFE_MINUTES as MINUTES } from '@rimlight/utils/account/credentials.js'

const MAILS = {
  en: (code) => ({
    subject: `${code} is your Rimlight code`,
    paragraphs: [
      `Your Rimlight sign-in code is ${code}`,
      `It works once, within ${MINUTES} minutes. If you did not ask for it, you can ignore this message.`,
    ],
  }),
  fr: (code) => ({
    subject: `${code} est votre code Rimlight`,
    paragraphs: [
      `Votre code de connexion Rimlight est ${code}`,
      `Il est valable une seule fois, pendant ${MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez ce message.`,
    ],
  }),
  es: (code) => ({
    subject: `${code} es tu código de Rimlight`,
    paragraphs: [
      `Tu código para iniciar sesión en Rimlight es ${code}`,
      `Sirve una sola vez, durante ${MINUTES} minutos. Si no lo has pedido, puedes ignorar este mensaje.`,
    ],
  }),
}

export const MAIL_LANGUAGES = Object.keys(MAILS)

export function codeMail(code, language) {
  const { subject, paragraphs } = MAILS[language](code)
  return { subject, text: paragraphs.join('\n\n') }
}
