import { LinearGradient, vec } from '@shopify/react-native-skia'
import { View } from 'react-native'
import { Bar, CartesianChart } from 'victory-native'

import useAxisStyle from '../../hooks/useAxisStyle'
import useFormat from '../../hooks/useFormat'
import { capitalise } from '../../utils/text/format'
import { colors } from '../theme'

// The chart leaves out a label that would touch its edge.
const HEADROOM = 1.1
const BAR_CORNERS = { topLeft: 5, topRight: 5 }

/** A bar for each of the `months`, which are `{ month, count }`. */
export default function MonthsChart({ months }) {
  const format = useFormat()
  const axis = useAxisStyle()
  const bars = months.map(({ count }, index) => ({ index, count }))
  // An even top gives the middle line a whole number.
  const top = 2 * Math.ceil(Math.max(1, ...months.map(({ count }) => count)) / 2)

  const initialOf = (index) => capitalise(format.date(months[index].month, 'shortMonth'))[0]
  const spoken = months.map(({ month, count }) => `${format.date(month, 'monthYear')}: ${count}`)

  return (
    <View accessible role='img' aria-label={spoken.join(', ')} className='h-40'>
      <CartesianChart
        data={bars}
        xKey='index'
        yKeys={['count']}
        domain={{ x: [-0.6, bars.length - 0.4], y: [0, top * HEADROOM] }}
        xAxis={{
          ...axis,
          lineWidth: 0,
          tickValues: bars.map(({ index }) => index),
          tickCount: bars.length,
          formatXLabel: initialOf,
        }}
        yAxis={[{ ...axis, tickValues: [0, top / 2, top] }]}
      >
        {({ points, chartBounds }) => (
          <Bar
            points={points.count}
            chartBounds={chartBounds}
            innerPadding={0.35}
            roundedCorners={BAR_CORNERS}
          >
            <LinearGradient
              start={vec(0, chartBounds.top)}
              end={vec(0, chartBounds.bottom)}
              colors={[colors.score.great, colors.action]}
            />
          </Bar>
        )}
      </CartesianChart>
    </View>
  )
}
