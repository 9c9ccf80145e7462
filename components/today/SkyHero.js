import { useMemo, useState } from 'react'
import { View } from 'react-native'

import DateHeadline from './DateHeadline'
import DayChart from './DayChart'
import MomentHeadline from './MomentHeadline'
import NowHeadline from './NowHeadline'
import SkyBackdrop from './SkyBackdrop'
import { useClock } from '../../stores/clock'
import { clamp } from '../../utils/numbers'
import { solarDay } from '../../utils/sun/solarDay'
import { sunEvent } from '../../utils/sun/sunEvent'
import { timeline } from '../../utils/sun/timeline'

/** The top of Today, and the only part that follows the clock: the sky, the headline and the arc. */
export default function SkyHero({ site, date, side, isToday, onOpenBand, children }) {
  const { place } = site
  const day = useMemo(() => timeline(place, date), [place, date])
  const now = useClock((clock) => (isToday ? clock.now : null))
  const [scrub, setScrub] = useState(null)

  const scrubbedAt = scrub?.day === day ? scrub.at : null
  const eventAt = sunEvent(site, date, side).at ?? solarDay(place, date).solarNoon
  const at = scrubbedAt ?? now ?? clamp(eventAt, day.from, day.until)

  function headline() {
    if (scrubbedAt) return <MomentHeadline place={place} day={day} at={scrubbedAt} />
    return isToday ? (
      <NowHeadline place={place} now={now} />
    ) : (
      <DateHeadline place={place} date={date} side={side} />
    )
  }

  return (
    <View className='px-4'>
      <SkyBackdrop place={place} at={at} />
      {children}
      {headline()}
      <DayChart
        site={site}
        day={day}
        at={at}
        onScrub={(instant) => setScrub({ day, at: instant })}
        onOpenBand={onOpenBand}
      />
    </View>
  )
}
