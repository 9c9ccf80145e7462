import { solarDay } from '../sun/solarDay.js'
import { lightWindows } from '../sun/windows.js'
import { capitalise } from '../text/format.js'
import { spokenScoreText } from '../text/skyText.js'
import { missingEventText, spanText } from '../text/sunText.js'

/** "Today", "Tomorrow" or "Tuesday". */
export function dayName(date, today, format) {
  return capitalise(format.day(date, today, 'weekday'))
}

export function chanceTime({ at, place, date }, format) {
  return format.time(at, place.timezone, date)
}

/** The word under a chance's time: "Best", "Low cloud", "Good". */
export function chanceLabel({ sky, isOver }, isBest, { t }) {
  if (isOver) return t('week.over')
  if (!sky) return t('sky.notYet')
  if (sky.hidden) return t(`sky.hidden.${sky.hidden}`)
  return isBest ? t('week.bestMark') : t(`sky.label.${sky.label}`)
}

/** For a morning or evening with no sunrise or sunset: its golden hour if it has one, or why not. */
export function withoutEventText(chance, format) {
  const { place, date, side } = chance
  const { goldenAM, goldenPM } = lightWindows(solarDay(place, date))
  const golden = side === 'am' ? goldenAM : goldenPM
  if (!golden) return missingEventText(chance, format)

  return format.t('today.goldenSpan', {
    span: spanText(golden, { timezone: place.timezone, date }, format),
  })
}

/** "Sunset 19:01, Sky score 88, Great, Best evening", for a screen reader. */
export function spokenChance(chance, isBest, format) {
  const { t } = format
  if (!chance.at) return withoutEventText(chance, format)

  return [
    `${t(`sun.${chance.kind}`)} ${chanceTime(chance, format)}`,
    spokenScoreText(chance.sky, format),
    chance.isOver && t('week.over'),
    isBest && t(`week.best.${chance.side}`),
  ]
    .filter(Boolean)
    .join(', ')
}

/** "Best evening is Tuesday". With no scored evening there is no `date`. */
export function bestEveningText(date, today, format) {
  if (!date) return format.t('week.seeAll')
  if (date === today) return format.t('week.bestIsTonight')
  return format.t('week.bestIs', { day: format.day(date, today, 'weekday') })
}
