import { useEffect, useState } from 'react'

import useIsForeground from '../../hooks/useIsForeground'
import { twoDigits } from '../../utils/text/format'
import { SECOND_MS } from '../../utils/time/units'
import Text from '../Text'

function timerText(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = twoDigits(totalSeconds % 60)
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** Counts down to a time in epoch seconds, as the system's own timer does in a widget. */
export default function Ticker({ target, ...props }) {
  const isForeground = useIsForeground()
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    if (!isForeground) return undefined
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS)
    return () => clearInterval(timer)
  }, [isForeground])

  return (
    <Text isTabular numberOfLines={1} adjustsFontSizeToFit {...props}>
      {timerText(Math.max(target - Math.floor(now / SECOND_MS), 0))}
    </Text>
  )
}
