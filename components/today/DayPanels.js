import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import useLeadOuting from '../../hooks/useLeadOuting'
import { sunEvent } from '../../utils/sun/sunEvent'
import { outingText } from '../../utils/text/skyText'
import FadeUp from '../FadeUp'
import EventCard from './EventCard'
import HillsNotice from './HillsNotice'
import NoVerdictPanel from './NoVerdictPanel'
import PolarPanel from './PolarPanel'
import VerdictPanel from './VerdictPanel'
import { pickSide } from '../../stores/plan'
import SideSegments from '../sun/SideSegments'

/** The verdict on the next light, over the date's sunrise and sunset. */
export default function DayPanels({ site, date, today }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { place } = site
  const outing = useLeadOuting(place, date)
  const lead = sunEvent(site, outing.date, outing.side)
  const sunrise = sunEvent(site, date, 'am')
  const sunset = sunEvent(site, date, 'pm')
  const hasEvents = Boolean(sunrise.at ?? sunset.at)

  function verdictTitle() {
    if (date !== today) return t(`sun.${lead.kind}`)
    const when = outingText(lead, today, format)
    // The cards below show today's times, so another day's is given here.
    return lead.date === today ? when : `${when} · ${format.time(lead.at, place.timezone)}`
  }

  return (
    <>
      {date !== today && hasEvents && <SideSegments side={lead.side} onChange={pickSide} />}
      {lead.at && (
        <FadeUp>
          {lead.sky ? (
            <VerdictPanel site={site} sky={lead.sky} title={verdictTitle()} />
          ) : (
            <NoVerdictPanel place={place} date={date} today={today} />
          )}
        </FadeUp>
      )}
      {hasEvents && (
        <FadeUp order={1}>
          <View className='flex-row gap-2.5'>
            <EventCard site={site} event={sunrise} />
            <EventCard site={site} event={sunset} />
          </View>
        </FadeUp>
      )}
      {sunset.polar && <PolarPanel place={place} date={date} />}
      <HillsNotice site={site} date={lead.date} side={lead.side} />
    </>
  )
}
