// Each answer takes a question's setting, `{ place, forecast, horizon, now, format }`, and gives
// `{ text, target }`. Where there is a target, `{left}` in the text stands for the time until then.

import { sentences, spokenTime, when, where } from './phrases.js'
import { solarDay } from '../sun/solarDay.js'
import { EVENT_OF_SIDE } from '../sun/sunEvent.js'
import { nextDateWith, nextGoldenBand } from '../sun/sunNow.js'
import { visibleEvent } from '../sun/visibleEvent.js'
import { roundToMinute } from '../time/units.js'
import { dateAt } from '../time/zones.js'

// The next sunrise or sunset, and a `preface` that says why it is not today's.
function nextEvent(side, { place, now, format }) {
  const kind = EVENT_OF_SIDE[side]
  const today = solarDay(place, dateAt(now, place.timezone))
  const date = nextDateWith(kind, place, now)
  const at = date && roundToMinute(solarDay(place, date)[kind])
  const say = (key) => format.t(key, { where: where(place, format) })

  if (date && date <= today.date) return { kind, date, at }
  if (today.polar)
    return { kind, date, at, isPolar: true, preface: say(`voice.polar.${today.polar}`) }
  // Whoever asks for sunrise in the daytime means tomorrow's, and needs no explanation.
  return { kind, date, at, preface: side === 'pm' && say('voice.alreadySet') }
}

function skylineSentence(side, date, setting) {
  const { place, format } = setting
  const { state, at } = visibleEvent(setting, date, side)
  if (state === 'hidden') return format.t('voice.hiddenAllDay')
  if (state !== 'hills' && state !== 'longer') return null
  return format.t(`voice.${EVENT_OF_SIDE[side]}.${state}`, { time: spokenTime(at, place, format) })
}

export function whenIsEvent(side, setting) {
  const { place, format } = setting
  const { kind, date, at, preface } = nextEvent(side, setting)
  if (!at) return { text: sentences(preface), target: null }

  const slots = { where: where(place, format), when: when(at, setting) }
  const time = format.t(`voice.${kind}.${preface ? 'next' : 'coming'}`, slots)
  return { text: sentences(preface, time, skylineSentence(side, date, setting)), target: null }
}

export function howLongUntilSunset(setting) {
  const { place, format } = setting
  const { date, at, preface, isPolar } = nextEvent('pm', setting)
  // Nobody wants a wait of weeks in hours and minutes.
  if (isPolar || !at) return whenIsEvent('pm', setting)

  const slots = { where: where(place, format), when: when(at, setting) }
  const wait = format.t(`voice.untilSunset.${preface ? 'next' : 'coming'}`, slots)
  return { text: sentences(preface, wait, skylineSentence('pm', date, setting)), target: at }
}

function goldenAnswer(setting, { isCounting }) {
  const { place, now, format } = setting
  const say = (key, slots) =>
    format.t(`voice.golden.${key}`, { where: where(place, format), ...slots })
  const band = nextGoldenBand(place, now)
  if (!band) return { text: say('none'), target: null }

  const ending = (key) => band.end && say(key, { time: spokenTime(band.end, place, format) })
  if (band.from <= now) {
    const text = sentences(say('now'), ending(isCounting ? 'endsIn' : 'lasts'))
    return { text, target: isCounting ? band.end : null }
  }

  const start = { when: when(band.start, setting) }
  if (isCounting) return { text: say('comingIn', start), target: band.start }
  return { text: sentences(say('coming', start), ending('lasts')), target: null }
}

export const whenIsGoldenHour = (setting) => goldenAnswer(setting, { isCounting: false })
export const howLongUntilGoldenHour = (setting) => goldenAnswer(setting, { isCounting: true })
