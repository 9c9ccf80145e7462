// Believable weather from nothing but the place and the hour, so that it is the same on every run.

import { mix } from '../../utils/numbers.js'
import { DAY_MS, HOUR_MS } from '../../utils/time/units.js'

const sky = (highCloud, midCloud, lowCloud, visibilityM, humidity) => ({
  highCloud,
  midCloud,
  lowCloud,
  visibilityM,
  humidity,
})

// One for each half day. An odd number of them brings each to mornings and evenings in turn.
const SKIES = [
  sky(55, 35, 30, 18000, 72),
  sky(8, 4, 5, 30000, 55),
  sky(70, 60, 65, 7000, 88),
  sky(28, 14, 6, 32000, 48),
  sky(45, 25, 22, 21000, 66),
  sky(30, 10, 92, 20000, 80),
  sky(3, 0, 45, 14000, 75),
  sky(20, 12, 18, 26000, 58),
  sky(60, 45, 70, 600, 99),
  sky(40, 22, 35, 19000, 70),
  sky(32, 20, 12, 24000, 60),
]

function skyAt({ lat, lon }, time) {
  const solarHour = time / HOUR_MS + lon / 15
  const halfDays = solarHour / 12 + Math.abs(Math.round(lat * 10) * 3 + Math.round(lon * 10))
  const [current, next] = [0, 1].map((ahead) =>
    SKIES.at((Math.floor(halfDays) + ahead) % SKIES.length)
  )
  // Holds steady around 06:00 and 18:00, and turns into the next sky toward noon and midnight.
  const turned = (halfDays - Math.floor(halfDays)) ** 6

  return Object.fromEntries(
    Object.keys(current).map((name) => [name, Math.round(mix(current[name], next[name], turned))])
  )
}

export const sampleWeather = {
  async hours(position, { firstDate, lastDate }) {
    const hours = []
    for (let time = Date.parse(firstDate); time < Date.parse(lastDate) + DAY_MS; time += HOUR_MS) {
      hours.push({ time, ...skyAt(position, time) })
    }
    return hours
  },
}
