import { useTranslation } from 'react-i18next'

import BigFigure from './BigFigure'
import Headline from './Headline'
import useFormat from '../../hooks/useFormat'
import { solarDay } from '../../utils/sun/solarDay'
import { polarEnd } from '../../utils/sun/sunNow'
import { lightWindows } from '../../utils/sun/windows'
import { spanText } from '../../utils/text/sunText'
import { daysBetween } from '../../utils/time/dates'

/** A date's sunset or, in polar day or night, how long until that ends. */
export default function DateHeadline({ place, date }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { timezone } = place
  const day = solarDay(place, date)

  if (day.polar) {
    return (
      <Headline label={t(`sun.season.${day.polar}`)} detail={t(`today.untilPolarEnd.${day.polar}`)}>
        <BigFigure
          text={t('today.days', { count: daysBetween(date, polarEnd(place, day).date) })}
        />
      </Headline>
    )
  }

  const span = spanText(lightWindows(day).goldenPM ?? {}, { timezone, date }, format)
  return (
    <Headline label={t('sun.sunset')} detail={t('today.goldenSpan', { span })}>
      <BigFigure text={format.time(day.sunset, timezone, date)} />
    </Headline>
  )
}
