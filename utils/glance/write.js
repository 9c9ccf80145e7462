import { bestSpotRows } from './bestSpot.js'
import { buildPlaceFile, stampOf } from './placeFile.js'
import { GLANCE_VERSION, INDEX_FILE, parseFile } from './read.js'
import { toSeconds } from './rows.js'
import { HERE_ID, placeName } from '../places/place.js'
import { premiumEndsAt } from '../premium/entitlement.js'
import { LAST_DATE } from '../time/dates.js'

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

/**
 * Brings the glance in `folder` up to date, and returns the names of its files. `sites` are Here,
 * then the Spots. A place is built again only if what it is made from has changed.
 */
export async function writeGlance(folder, inputs, pause = async () => {}) {
  const { sites, now, format, deviceZone, entitlement, autoCountdown } = inputs
  const written = parseFile(await folder.read(INDEX_FILE))?.places ?? []
  const places = []

  for (const site of sites) {
    const { id } = site.place
    const setting = { ...site, now, format, deviceZone }
    const name = id === HERE_ID ? format.t('common.here') : placeName(site.place)
    const entry = { id, name, file: `${encodeURIComponent(id)}.json`, stamp: stampOf(setting) }

    if (!written.some((each) => each.id === id && each.stamp === entry.stamp)) {
      await folder.write(entry.file, JSON.stringify(await buildPlaceFile(setting, pause)))
    }
    places.push(entry)
  }

  const index = {
    version: GLANCE_VERSION,
    // JSON has no Infinity.
    premiumUntil: toSeconds(Math.min(premiumEndsAt(entitlement), Date.parse(LAST_DATE))),
    autoCountdown,
    places,
    bestSpot: await bestSpotRows(inputs, pause),
    ...wordsOf(format),
  }
  await folder.write(INDEX_FILE, JSON.stringify(index))
  return [INDEX_FILE, ...places.map(({ file }) => file)]
}
