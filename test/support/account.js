import { act, fireEvent, screen } from '@testing-library/react-native'

import { openApp, passTime, tap } from './app'
import { syncPhone } from './syncPhone'
import { enableSync, recordSignIn } from '../../stores/account'
import { journal } from '../../stores/journal'
import { RIGHT_CODE } from '../fakes/accountApi'
import { fakeSession } from '../fakes/session'
import { anEntry } from '../fixtures/entries'

export const EMAIL = 'sunset@example.com'

export function openSignedIn(options) {
  recordSignIn({ userId: EMAIL, email: EMAIL })
  enableSync()
  return openApp({ session: fakeSession(EMAIL), ...options })
}

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await passTime()
}

/** From Settings. */
export async function askForCode(email) {
  await tap(/^Sign in/)
  await typeInto('Email', email)
  await tap('Send me a code')
}

/** From Settings. */
export async function signInAs(email) {
  await askForCode(email)
  await typeInto('Six-digit code', RIGHT_CODE)
}

/** Saves a London entry with its photo, as the editor would. */
export async function saveAnEntry({ photos }) {
  const entry = anEntry()
  await photos.keep(entry.photoId, 'file:///sunset.jpg')
  await act(() => journal.update([entry.id], () => entry))
  await passTime()
  return entry.id
}

export const secondPhone = ({ accountApi }) => syncPhone(accountApi.withToken(EMAIL))
