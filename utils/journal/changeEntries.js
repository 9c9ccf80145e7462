/**
 * `journal.update` for changes that may leave a photo unused. A file goes only after its entry has
 * let go of it, so being killed in between leaves a spare file, never an entry without its photo.
 */
export async function changeEntries({ journal, photos }, ids, change) {
  const changes = await journal.update(ids, change)

  for (const { before, after } of changes) {
    const path = before?.localPhotoUri
    if (path && path !== after?.localPhotoUri) await photos.remove(path)
  }
  return changes
}
