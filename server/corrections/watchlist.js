import { momentOf } from '@rimlight/utils/alerts/protocol.js'
import { judgeSky } from '@rimlight/utils/sky/verdict.js'
import pMap from 'p-map'

import { cellOf } from '../forecast/cache.js'

// Leaves most of the database pool to the HTTP routes.
const READS_AT_ONCE = 4

/** The hours whose sky is not what the phone holds. From then on, it is taken to hold them. */
function takeChangedHours(place, forecastByTime) {
  const changed = []
  place.moments = place.moments.map((held) => {
    const latest = forecastByTime.get(held.time)
    if (!latest) return held

    const { hour, moment } = latest
    if (moment.score !== held.score || moment.hidden !== held.hidden) changed.push(hour)
    return moment
  })
  return changed
}

/** What this process's phones watch. Each forecast cell is read once, however many watch it. */
export function createWatchlist({ forecasts, log }) {
  const placesByPhone = new Map()

  function watchesByCell(phones) {
    const cells = new Map()
    for (const phone of phones) {
      for (const place of placesByPhone.get(phone)) {
        const { key } = cellOf(place)
        if (!cells.has(key)) cells.set(key, [])
        cells.get(key).push({ phone, place })
      }
    }
    return cells.values()
  }

  // A phone may leave, or send a new list, while a forecast is being read.
  const isCurrent = ({ phone, place }) => placesByPhone.get(phone)?.includes(place)

  async function correctCell(watches) {
    const { fetchedAt, hours } = await forecasts.current(watches[0].place)
    const forecastByTime = new Map(
      hours.map((hour) => [hour.time, { hour, moment: momentOf(hour.time, judgeSky(hour)) }])
    )

    for (const { phone, place } of watches.filter(isCurrent)) {
      const changed = takeChangedHours(place, forecastByTime)
      if (changed.length === 0) continue
      phone.send({ type: 'correction', lat: place.lat, lon: place.lon, fetchedAt, hours: changed })
    }
  }

  // A cell that cannot be read is left for the next round.
  async function correct(phones) {
    const report = (error) => log.warn({ err: error }, 'Could not read a watched cell')
    await pMap(watchesByCell(phones), (watches) => correctCell(watches).catch(report), {
      concurrency: READS_AT_ONCE,
    })
  }

  return {
    /** Replaces what a phone watches, and corrects it at once. A phone is anything with `send`. */
    watch(phone, places) {
      placesByPhone.set(phone, places)
      return correct([phone])
    },
    forget: (phone) => placesByPhone.delete(phone),
    correctAll: () => correct(placesByPhone.keys()),
  }
}
