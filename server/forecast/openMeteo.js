// Shorter than the phone's 10 s, so that it still gets the last good forecast when this one stalls.
const TIMEOUT_MS = 5000

const VARIABLES = {
  lowCloud: 'cloud_cover_low',
  midCloud: 'cloud_cover_mid',
  highCloud: 'cloud_cover_high',
  visibilityM: 'visibility',
  humidity: 'relative_humidity_2m',
}

function hoursOf({ hourly }) {
  return hourly.time.map((seconds, index) => {
    const readings = Object.entries(VARIABLES).map(([name, variable]) => [
      name,
      hourly[variable]?.[index] ?? null,
    ])
    return { time: seconds * 1000, ...Object.fromEntries(readings) }
  })
}

/** The operator's own Open-Meteo server. */
export function openMeteo(baseUrl, { timeoutMs = TIMEOUT_MS } = {}) {
  return {
    credit: {
      subject: 'weather',
      name: 'Open-Meteo',
      licence: 'CC BY 4.0',
      url: 'https://open-meteo.com',
    },

    /** Every hour of the UTC dates from `firstDate` to `lastDate`. */
    async hours({ lat, lon }, { firstDate, lastDate }) {
      const query = new URLSearchParams({
        latitude: lat,
        longitude: lon,
        hourly: Object.values(VARIABLES).join(),
        timeformat: 'unixtime',
        timezone: 'GMT',
        start_date: firstDate,
        end_date: lastDate,
      })
      const reply = await fetch(`${baseUrl}/v1/forecast?${query}`, {
        signal: AbortSignal.timeout(timeoutMs),
      })
      if (!reply.ok) throw new Error(`The weather source answered ${reply.status}`)
      return hoursOf(await reply.json())
    },
  }
}
