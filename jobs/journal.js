import askForEach from './askForEach'
import oneAtATime from './oneAtATime'
import reportFailure from './reportFailure'
import { useForecasts } from '../stores/forecasts'
import { journal } from '../stores/journal'
import { lookedUpEntry } from '../utils/journal/entry'
import { nearestEvent, skyToKeep } from '../utils/journal/entrySky'
import { withTown } from '../utils/places/place'
import { DAY_MS } from '../utils/time/units'

// A file younger than this may belong to a save or a download that is still under way.
const STRAY_AFTER_MS = DAY_MS

const isWaiting = (entry) => entry?.needsLookup && !entry.deleted

async function fetchSky(api, entry) {
  const { at, date } = nearestEvent(entry)
  return at && skyToKeep(entry, await api.forecast(entry.place, date, 1))
}

// The town's zone is not taken, since that would move a time which the user has seen and saved.
async function fetchName(api, place) {
  return withTown(place, await api.nearestTown(place)).name
}

async function lookUp(api, asked) {
  const sky = asked.sky ?? (await fetchSky(api, asked))
  const place = { ...asked.place, name: asked.place.name ?? (await fetchName(api, asked.place)) }

  await journal.update([asked.id], (entry) =>
    entry?.updatedAt === asked.updatedAt ? lookedUpEntry(entry, { sky, place }) : entry
  )
}

/** Fills in the scores and place names that entries were saved without. */
const lookUpEntries = oneAtATime(({ api }) =>
  askForEach(journal.all().filter(isWaiting), (entry) => lookUp(api, entry))
)

/** Removes the photo that is left over when the app is killed in the middle of a save. */
async function removeStrayPhotos({ photos }) {
  // An entry that could not be read, or a journal that did not come back from a backup, may own them.
  if (journal.state().unreadableCount > 0 || journal.all().length === 0) return

  const paths = await photos.list()
  const inUse = new Set(journal.all().map((entry) => entry.localPhotoUri))
  const isStray = (path) => !inUse.has(path) && Date.now() - photos.writtenAt(path) > STRAY_AFTER_MS
  await Promise.all(paths.filter(isStray).map((path) => photos.remove(path)))
}

export async function tendJournal(services) {
  await journal.load()
  await lookUpEntries(services)
}

/** Looks up each saved entry, and tries again whenever Today asks the backend for a forecast. */
export function watchJournal(services) {
  const isNewlyWaiting = ({ before, after }) =>
    isWaiting(after) && after.updatedAt !== before?.updatedAt

  journal
    .load()
    .then(() => removeStrayPhotos(services))
    .catch(reportFailure)

  const stops = [
    journal.subscribe((changes) => changes.some(isNewlyWaiting) && lookUpEntries(services)),
    useForecasts.subscribe(() => lookUpEntries(services)),
  ]
  return () => stops.forEach((stop) => stop())
}
