import { Fragment } from 'react'
import { View } from 'react-native'

import ChartLabel from './ChartLabel'
import useFormat from '../../hooks/useFormat'
import { bearingMarks } from '../../utils/skyline/drawing'
import { colors } from '../theme'

export default function BearingRuler({ frame }) {
  const format = useFormat()

  return (
    <View className='h-7 overflow-hidden'>
      {bearingMarks(frame).map(({ azimuth, x }) => {
        const isCompassPoint = azimuth % 45 === 0
        return (
          <Fragment key={azimuth}>
            <View className='absolute h-1.5 w-px bg-selected' style={{ left: x }} />
            <ChartLabel x={x} y={17} color={isCompassPoint ? colors.ink : colors.muted}>
              {isCompassPoint ? format.compassPoint(azimuth) : `${azimuth}°`}
            </ChartLabel>
          </Fragment>
        )
      })}
    </View>
  )
}
