import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import { visibleEvent } from '../../utils/sun/visibleEvent'
import Notice from '../Notice'

/** Warns when the hills hide the sun for the whole of a golden hour. */
export default function HillsNotice({ site, date, side }) {
  const { t } = useTranslation()
  const format = useFormat()
  const visible = visibleEvent(site, date, side)
  if (!visible.missesGoldenHour) return null

  const time = format.time(visible.at, site.place.timezone)
  return <Notice icon='triangle' message={t(`today.hills.${side}`, { time })} />
}
