import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import useLeadOuting from '../../hooks/useLeadOuting'
import useSite from '../../hooks/useSite'
import { cardOfDay } from '../../utils/journal/card'
import { EVENT_OF_SIDE } from '../../utils/sun/sunEvent'
import Segments from '../Segments'
import CardStudio from './CardStudio'

/** The card of a date's sunrise or sunset. It starts with the one that Today leads with. */
export default function DayStudio({ place, date }) {
  const { t } = useTranslation()
  const site = useSite(place)
  const lead = useLeadOuting(place, date)
  const [side, setSide] = useState(lead.date === date ? lead.side : 'pm')
  const sides = Object.entries(EVENT_OF_SIDE).map(([value, kind]) => ({
    value,
    label: t(`sun.short.${kind}`),
  }))

  return (
    <CardStudio card={cardOfDay(site, date, side)}>
      <Segments label={t('share.side')} options={sides} value={side} onChange={setSide} />
    </CardStudio>
  )
}
