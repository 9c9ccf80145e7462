import { bestSpotRows } from './bestSpot.js'
import { buildPlaceFile, stampOf } from './placeFile.js'
import { GLANCE_VERSION, INDEX_FILE, parseFile } from './read.js'
import { toSeconds } from './rows.js'
import { HERE_ID, placeName } from '../places/place.js'
import { premiumEndsAt } from '../premium/entitlement.js'
import { LAST_DATE } from '../time/dates.js'

// The system may end a long run, which should then have something to show and to carry on from.
const PLACES_PER_INDEX = 20

const NOTICE_URLS = {
  locked: 'rimlight://paywall?feature=widgets',
  noPlace: 'rimlight://today',
  expired: 'rimlight://today',
}

function wordsOf({ t, language }) {
  const group = (key) => t(`glance.${key}`, { returnObjects: true })
  const notices = Object.entries(NOTICE_URLS).map(([state, url]) => [
    state,
    { ...group(`notices.${state}`), url },
  ])

  return {
    language,
    durations: group('durations'),
    notices: Object.fromEntries(notices),
    texts: group('texts'),
  }
}

function entryOf(setting) {
  const { place, format } = setting
  return {
    id: place.id,
    name: place.id === HERE_ID ? format.t('common.here') : placeName(place),
    file: `${encodeURIComponent(place.id)}.json`,
    stamp: stampOf(setting),
  }
}

/**
 * Brings the glance in `folder` up to date. `sites` are Here, then the Spots. A place is built
 * again only if what it is made from has changed.
 */
export async function writeGlance(folder, inputs, pause) {
  const { sites, now, format, deviceZone, entitlement, autoCountdown } = inputs
  const lastIndex = parseFile(await folder.read(INDEX_FILE))
  const written = new Map(lastIndex?.places.map((entry) => [entry.id, entry]))
  const index = {
    version: GLANCE_VERSION,
    // JSON has no Infinity.
    premiumUntil: toSeconds(Math.min(premiumEndsAt(entitlement), Date.parse(LAST_DATE))),
    autoCountdown,
    bestSpot: await bestSpotRows(inputs, pause),
    ...wordsOf(format),
  }

  async function writeIndex() {
    const places = sites.flatMap(({ place }) => written.get(place.id) ?? [])
    await folder.write(INDEX_FILE, JSON.stringify({ ...index, places }))
    await folder.announce([INDEX_FILE, ...places.map(({ file }) => file)])
  }

  const outdated = sites
    .map((site) => ({ ...site, now, format, deviceZone }))
    .filter((setting) => written.get(setting.place.id)?.stamp !== stampOf(setting))

  for (const [done, setting] of outdated.entries()) {
    if (done > 0 && done % PLACES_PER_INDEX === 0) await writeIndex()
    const entry = entryOf(setting)
    await folder.write(entry.file, JSON.stringify(await buildPlaceFile(setting, pause)))
    written.set(entry.id, entry)
  }
  await writeIndex()
}
