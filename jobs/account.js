import { fetchEverything } from './sync/exchange'
import withSession from './sync/withSession'
import { enableSync, recordSignIn, recordSignOut, useAccount } from '../stores/account'
import { journal } from '../stores/journal'
import { currentFormat } from '../stores/preferences'
import BackendError from '../utils/account/BackendError'
import { hasPhotoToFetch } from '../utils/sync/merge'

/** Asks first if the entries on this phone were last synced with another account. */
export async function switchSyncOn({ dialogs }) {
  const { t } = currentFormat()
  const { userId, ownerId, email } = useAccount.getState()
  const isEmpty = journal.state().status === 'ready' && journal.shown().length === 0

  if (ownerId && ownerId !== userId && !isEmpty) {
    const agrees = await dialogs.confirm({
      title: t('account.otherOwner.title'),
      message: t('account.otherOwner.message', { email }),
      confirmLabel: t('account.otherOwner.confirm'),
      cancelLabel: t('account.otherOwner.cancel'),
    })
    if (!agrees) return
  }
  enableSync()
}

export async function signIn(services, email, code) {
  const { token, userId } = await services.accountApi.verifyCode(email, code)
  await services.session.save(token)
  recordSignIn({ userId, email })
  await switchSyncOn(services)
}

/** Keeps the entries, and works offline: the backend drops a session that is no longer used. */
export async function signOut({ accountApi, session }) {
  recordSignOut()
  const token = await session.read()
  await session.clear()
  await accountApi
    .withToken(token)
    .signOut()
    .catch(() => {})
}

function agreesToLosePhotos({ dialogs }, count) {
  const { t } = currentFormat()
  return dialogs.confirm({
    title: t('account.deletion.title'),
    message: t('account.deletion.photosMissing', { count }),
    confirmLabel: t('common.delete'),
    cancelLabel: t('common.cancel'),
    isDestructive: true,
  })
}

/** Deletes nothing until every entry and photo is on this phone, or the user gives up the rest. */
export function deleteAccount(services) {
  return withSession(services, async (phone) => {
    await fetchEverything(phone)
    const missing = phone.journal.all().filter(hasPhotoToFetch).length
    if (missing > 0 && !(await agreesToLosePhotos(services, missing)))
      throw new BackendError('failed')

    await phone.backend.deleteAccount()
    recordSignOut()
    await services.session.clear()
  })
}
