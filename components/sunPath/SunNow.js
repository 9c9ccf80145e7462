import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg from 'react-native-svg'

import Pinned from './Pinned'
import SkyMark from './SkyMark'
import SunArrow from './SunArrow'
import useFormat from '../../hooks/useFormat'
import { directionOf } from '../../utils/ar/vectors'
import { sunPosition, UPPER_EDGE_DEG } from '../../utils/sun/position'
import SunDisc from '../svg/SunDisc'

const GLOW_PX = 120

/** The real sun, whichever date the arc is for: it is what the arc gets lined up by. */
export default function SunNow({ view, place, now }) {
  const { t } = useTranslation()
  const format = useFormat()
  const sun = sunPosition(place, now)
  const direction = directionOf(sun)
  const isUp = sun.elevation + UPPER_EDGE_DEG > 0

  return (
    <>
      <Pinned testID='sun-now' view={view} direction={direction}>
        {isUp && (
          <View className='absolute inset-0 items-center justify-center'>
            <Svg width={GLOW_PX} height={GLOW_PX}>
              <SunDisc x={GLOW_PX / 2} y={GLOW_PX / 2} radius={15} />
            </Svg>
          </View>
        )}
        <SkyMark kind='now' label={t('sunPath.now', { time: format.time(now, place.timezone) })} />
      </Pinned>
      <SunArrow view={view} direction={direction} />
    </>
  )
}
