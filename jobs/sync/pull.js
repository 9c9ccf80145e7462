import { changeEntries } from '../../utils/journal/changeEntries'
import { isMissingRemotely, mergedEntry, toSendAgain } from '../../utils/sync/merge'

function updateWhere(journal, test, change) {
  const ids = journal
    .all()
    .filter(test)
    .map(({ id }) => id)
  return journal.update(ids, (entry) => (entry && test(entry) ? change(entry) : entry))
}

async function applyPage(phone, { entries, isFromStart }) {
  if (isFromStart) {
    await updateWhere(
      phone.journal,
      (entry) => entry.isListed,
      (entry) => ({ ...entry, isListed: false })
    )
  }
  const pulled = new Map(entries.map((entry) => [entry.id, entry]))
  await changeEntries(phone, [...pulled.keys()], (local, id) => mergedEntry(local, pulled.get(id)))
}

/** Takes in the backend's changes, and marks whatever it turns out not to have for sending again. */
export async function pullChanges(phone) {
  let page
  do {
    page = await phone.backend.pull(phone.cursor.read())
    await applyPage(phone, page)
    // Saved last, so that being killed here means reading a page again rather than skipping it.
    phone.cursor.save(page.cursor)
  } while (page.hasMore)

  await updateWhere(phone.journal, isMissingRemotely, toSendAgain)
}
