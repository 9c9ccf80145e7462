import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CartesianChart, Scatter } from 'victory-native'

import useAxisStyle from '../../hooks/useAxisStyle'
import useFormat from '../../hooks/useFormat'
import { HIGHEST_RATING, LOWEST_RATING, RATINGS } from '../../utils/journal/entry'
import { photoCountText } from '../../utils/journal/entryText'
import { mix } from '../../utils/numbers'
import { colors } from '../theme'

// Where the labels change, and the two ends.
const SCORE_MARKS = [0, 30, 55, 75, 100]
// Wider than the values, so that a dot at an edge is drawn whole.
const DOMAIN = { x: [-5, 105], y: [LOWEST_RATING - 0.5, HIGHEST_RATING + 0.5] }
const SMALLEST_DOT_PX = 1.5
const LARGEST_DOT_PX = 8

/** The `dots` that `insightsOf` made of `count` entries. */
export default function RatingsChart({ dots, count }) {
  const { t } = useTranslation()
  const format = useFormat()
  const axis = useAxisStyle()
  const mostCount = Math.max(...dots.map((dot) => dot.count))
  // The eye reads a dot by its area.
  const radiusOf = (dot) => mix(SMALLEST_DOT_PX, LARGEST_DOT_PX, Math.sqrt(dot.count / mostCount))

  return (
    <View
      accessible
      role='img'
      aria-label={t('insights.forecast.chart', { photos: photoCountText(count, format) })}
      className='h-48'
    >
      <CartesianChart
        data={dots}
        xKey='score'
        yKeys={['rating']}
        domain={DOMAIN}
        xAxis={{ ...axis, tickValues: SCORE_MARKS }}
        yAxis={[{ ...axis, tickValues: RATINGS }]}
      >
        {({ xScale, yScale }) =>
          dots.map((dot) => (
            <Scatter
              key={dot.key}
              points={[{ x: xScale(dot.score), y: yScale(dot.rating) }]}
              radius={radiusOf(dot)}
              color={dot.isHidden ? colors.muted : colors.score[dot.label]}
              style={dot.isHidden ? 'stroke' : 'fill'}
              strokeWidth={1.5}
              opacity={0.85}
            />
          ))
        }
      </CartesianChart>
    </View>
  )
}
