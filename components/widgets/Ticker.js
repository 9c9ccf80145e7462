import { Duration } from 'luxon'
import { useEffect, useState } from 'react'

import useIsForeground from '../../hooks/useIsForeground'
import { HOUR_MS, SECOND_MS } from '../../utils/time/units'
import Text from '../Text'

/** Counts down to a time in epoch seconds, as the system's own timer does in a widget. */
export default function Ticker({ target, ...props }) {
  const isForeground = useIsForeground()
  const [now, setNow] = useState(Date.now)

  useEffect(() => {
    if (!isForeground) return undefined
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS)
    return () => clearInterval(timer)
  }, [isForeground])

  const leftMs = Math.max(target * SECOND_MS - now, 0)
  return (
    <Text isTabular numberOfLines={1} adjustsFontSizeToFit {...props}>
      {Duration.fromMillis(leftMs, { locale: 'en-US' }).toFormat(
        leftMs < HOUR_MS ? 'm:ss' : 'h:mm:ss'
      )}
    </Text>
  )
}
