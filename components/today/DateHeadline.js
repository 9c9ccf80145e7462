import { useTranslation } from 'react-i18next'

import BigFigure from './BigFigure'
import Headline from './Headline'
import useFormat from '../../hooks/useFormat'
import { solarDay } from '../../utils/sun/solarDay'
import { polarEnd } from '../../utils/sun/sunNow'
import { wholeWindows } from '../../utils/sun/windows'
import { spanText } from '../../utils/text/sunText'
import { daysBetween } from '../../utils/time/dates'

/** A date's sunrise or sunset or, in polar day or night, how long until that ends. */
export default function DateHeadline({ place, date, side }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { timezone } = place
  const day = solarDay(place, date)

  const isMorning = side === 'am' && day.sunrise

  if (day.polar && !isMorning) {
    return (
      <Headline label={t(`sun.season.${day.polar}`)} detail={t(`today.untilPolarEnd.${day.polar}`)}>
        <BigFigure
          text={t('today.days', { count: daysBetween(date, polarEnd(place, day).date) })}
        />
      </Headline>
    )
  }

  const { goldenAM, goldenPM } = wholeWindows(place, date)
  const kind = isMorning ? 'sunrise' : 'sunset'
  const span = spanText((isMorning ? goldenAM : goldenPM) ?? {}, { timezone, date }, format)
  return (
    <Headline label={t(`sun.${kind}`)} detail={t('today.goldenSpan', { span })}>
      <BigFigure text={format.time(day[kind], timezone, date)} />
    </Headline>
  )
}
