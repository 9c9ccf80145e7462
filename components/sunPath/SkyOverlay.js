import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Pinned from './Pinned'
import SkyLines from './SkyLines'
import SkyMark from './SkyMark'
import SunNow from './SunNow'
import useFormat from '../../hooks/useFormat'
import useSite from '../../hooks/useSite'
import { useClock } from '../../stores/clock'
import { skyLines, skyMarks } from '../../utils/ar/skyScene'
import { momentText } from '../../utils/skyline/text'

/** All that is drawn over the camera. It renders once a minute, and `view` moves it in between. */
export default function SkyOverlay({ view, place, date }) {
  const { t } = useTranslation()
  const format = useFormat()
  const site = useSite(place)
  const now = useClock((clock) => clock.now)
  const lines = useMemo(() => skyLines(site, date), [site, date])
  const marks = useMemo(() => skyMarks(site, { date, now }, format), [site, date, now, format])

  return (
    <View
      accessible
      role='img'
      aria-label={t('sunPath.overlay', { position: momentText(site, now, format).detail })}
      className='pointer-events-none absolute inset-0 overflow-hidden'
    >
      <SkyLines view={view} lines={lines} />
      {marks.map(({ key, direction, ...mark }) => (
        <Pinned key={key} view={view} direction={direction}>
          <SkyMark {...mark} />
        </Pinned>
      ))}
      <SunNow view={view} place={place} now={now} />
    </View>
  )
}
