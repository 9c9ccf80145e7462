import { sentences, spokenName, spokenTime, where } from './phrases.js'
import { whenIsEvent } from './sunAnswers.js'
import { isOld } from '../sky/forecast.js'
import { sunEvent } from '../sun/sunEvent.js'
import { nextOuting } from '../sun/sunNow.js'
import { outingText } from '../text/skyText.js'
import { MINUTE_MS } from '../time/units.js'
import { dateAt } from '../time/zones.js'

function verdictSentence(sky, { t }) {
  if (sky.hidden) return t(`sky.reason.${sky.hidden}`)
  return t(sky.isWorthIt ? 'voice.sky.yes' : 'voice.sky.no')
}

function ageSentence({ place, forecast, now, format }) {
  if (!isOld(forecast, now)) return null

  const madeAt = forecast.fetchedAt - (forecast.fetchedAt % MINUTE_MS)
  const madeOn = dateAt(madeAt, place.timezone)
  return madeOn === dateAt(now, place.timezone)
    ? format.t('voice.sky.old.today', { time: spokenTime(madeAt, place, format) })
    : format.t('voice.sky.old.earlier', { date: format.date(madeOn, 'dayMonth') })
}

/** The sky of the next morning ('am') or evening ('pm') whose light is not over. */
export function howIsTheSky(side, setting) {
  const { place, now, format } = setting
  const outing = nextOuting(place, now, [side])
  if (!outing) return whenIsEvent(side, setting)

  const { sky } = sunEvent(setting, outing.date, side)
  if (!sky)
    return { text: format.t('voice.sky.unknown', { where: where(place, format) }), target: null }

  const score = format.t('voice.sky.score', {
    outing: outingText(outing, dateAt(now, place.timezone), format),
    where: where(place, format),
    label: format.t(`sky.label.${sky.label}`).toLowerCase(),
    score: sky.score,
  })
  return {
    text: sentences(score, verdictSentence(sky, format), ageSentence(setting)),
    target: null,
  }
}

/** Names a Spot as the best for an `evening`, which is its sunset as `sunEvent` gives it. */
export function bestSpotText(evening, setting) {
  const { place, now, format } = setting
  const best = format.t('voice.bestSpot.best', {
    outing: outingText(evening, dateAt(now, place.timezone), format),
    place: spokenName(place),
    score: evening.sky.score,
    time: spokenTime(evening.at, place, format),
  })
  return sentences(best, verdictSentence(evening.sky, format), ageSentence(setting))
}
