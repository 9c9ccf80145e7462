import { SECOND_MS } from '@rimlight/utils/time/units.js'

// Shorter than the phone's 10 s, so that it hears of a failure before it gives up.
const TIMEOUT_MS = 5000

const READINGS = [
  { name: 'lowCloud', variable: 'cloud_cover_low', highest: 100 },
  { name: 'midCloud', variable: 'cloud_cover_mid', highest: 100 },
  { name: 'highCloud', variable: 'cloud_cover_high', highest: 100 },
  { name: 'visibilityM', variable: 'visibility', highest: Infinity },
  { name: 'humidity', variable: 'relative_humidity_2m', highest: 100 },
]

// How it refuses a date before the first that it holds.
const TOO_EARLY = /'start_date' is out of allowed range from (?<date>\d{4}-\d\d-\d\d)/

function readingsAt(hourly, index) {
  return READINGS.map(({ name, variable, highest }) => {
    const value = hourly[variable]?.[index]
    const isSound = Number.isFinite(value) && value >= 0 && value <= highest
    return [name, isSound ? value : null]
  })
}

function hoursOf({ hourly }) {
  if (!hourly?.time?.every(Number.isInteger)) throw new Error('The weather source sent no times')

  return hourly.time.flatMap((seconds, index) => {
    const readings = readingsAt(hourly, index)
    const isEmpty = readings.every(([, value]) => value === null)
    return isEmpty ? [] : { time: seconds * SECOND_MS, ...Object.fromEntries(readings) }
  })
}

/** The operator's own Open-Meteo server. */
export function openMeteo(baseUrl, { timeoutMs = TIMEOUT_MS } = {}) {
  const endpoint = `${baseUrl.replace(/\/$/, '')}/v1/forecast`

  /** Every hour that it holds of the UTC dates from `firstDate` to `lastDate`. */
  async function hours(position, { firstDate, lastDate }) {
    const query = new URLSearchParams({
      latitude: position.lat,
      longitude: position.lon,
      hourly: READINGS.map(({ variable }) => variable).join(),
      timeformat: 'unixtime',
      timezone: 'GMT',
      start_date: firstDate,
      end_date: lastDate,
    })
    const reply = await fetch(`${endpoint}?${query}`, { signal: AbortSignal.timeout(timeoutMs) })
    if (reply.ok) return hoursOf(await reply.json())

    const earliest = (await reply.text()).match(TOO_EARLY)?.groups.date
    if (earliest > lastDate) return []
    if (earliest > firstDate) return hours(position, { firstDate: earliest, lastDate })
    throw Object.assign(new Error('The weather source refused'), { code: `HTTP_${reply.status}` })
  }

  return {
    hours,
    credit: {
      subject: 'weather',
      name: 'Open-Meteo',
      licence: 'CC BY 4.0',
      url: 'https://open-meteo.com',
    },
  }
}
