import { useMemo } from 'react'

import AllRoundPanel from '../components/skyline/AllRoundPanel'
import MeetingReadings from '../components/skyline/MeetingReadings'
import MissingHorizon from '../components/skyline/MissingHorizon'
import RangeNote from '../components/skyline/RangeNote'
import SkylinePage from '../components/skyline/SkylinePage'
import SideSegments from '../components/sun/SideSegments'
import HillsNotice from '../components/today/HillsNotice'
import useActivePlace from '../hooks/useActivePlace'
import useSite from '../hooks/useSite'
import { skylineMeeting } from '../utils/skyline/meeting'

/** Takes a `date`, and the `side` of it to show: 'am' or 'pm'. */
export default function SkylineScreen({ navigation, route }) {
  const { date, side } = route.params
  const site = useSite(useActivePlace())
  const meeting = useMemo(() => skylineMeeting(site, date, side), [site, date, side])

  return (
    <SkylinePage
      site={site}
      date={date}
      meeting={meeting}
      onPickDate={(picked) => navigation.setParams({ date: picked })}
    >
      <SideSegments side={side} onChange={(picked) => navigation.setParams({ side: picked })} />
      <MeetingReadings site={site} meeting={meeting} />
      {site.horizon ? (
        <>
          <HillsNotice site={site} date={date} side={side} />
          <AllRoundPanel site={site} date={date} at={meeting.at} />
          <RangeNote />
        </>
      ) : (
        <MissingHorizon place={site.place} />
      )}
    </SkylinePage>
  )
}
