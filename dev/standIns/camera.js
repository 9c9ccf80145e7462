import { View } from 'react-native'
import { useSafeAreaFrame } from 'react-native-safe-area-context'
import Svg, { Path } from 'react-native-svg'

import { useAim } from './motion'
import GradientFill from '../../components/GradientFill'
import Text from '../../components/Text'
import useSite from '../../hooks/useSite'
import useStandingPlace from '../../hooks/useStandingPlace'
import { fakeCamera } from '../../test/fakes/camera'
import { poseToward } from '../../test/fixtures/poses'
import { lensFor, project, viewOf } from '../../utils/ar/projection'
import { directionOf } from '../../utils/ar/vectors'
import { RADIANS_PER_DEGREE } from '../../utils/numbers'
import { skylineAt } from '../../utils/sun/visibleTimes'

const SKY = ['#2f5d9e', '#7c93c0', '#f0b78c', '#f6c98f']
// From the skyline to the foreground: each range's share of its height, and how it sinks and rolls.
const RANGES = [
  { color: '#655f88', share: 1, sinkDeg: 0, rollDeg: 0 },
  { color: '#46486c', share: 0.55, sinkDeg: 1, rollDeg: 0.6 },
  { color: '#2d3650', share: 0.2, sinkDeg: 4, rollDeg: 1 },
  { color: '#1a2433', share: 0, sinkDeg: 9, rollDeg: 1.4 },
]
const HALF_SWEEP_DEG = 60
const HINT = { position: 'absolute', left: 16, right: 16, bottom: 150, textAlign: 'center' }

function rangePath({ share, sinkDeg, rollDeg }, { view, aim, horizon }) {
  const points = Array.from({ length: 2 * HALF_SWEEP_DEG }, (_, step) => {
    const azimuth = Math.round(aim.azimuth) - HALF_SWEEP_DEG + step
    const wave = (crests) => Math.sin(crests * azimuth * RADIANS_PER_DEGREE + sinkDeg)
    const skyline = horizon ? skylineAt(horizon, azimuth) : 0
    const elevation = share * skyline - sinkDeg + rollDeg * (wave(11) + wave(29) / 3)
    return project(view, directionOf({ azimuth, elevation }))
  }).filter(Boolean)
  if (points.length === 0) return ''

  const bottom = 3 * view.lens.height
  return `M${points.map(({ x, y }) => `${x},${y}`).join(' ')}V${bottom}H${points[0].x}Z`
}

/** A drawn landscape under the place's own skyline, as the pretend phone sees it. */
function Preview({ style }) {
  const aim = useAim()
  const lens = lensFor(useSafeAreaFrame())
  const { horizon } = useSite(useStandingPlace())
  const view = viewOf(poseToward(aim), lens, 0)

  return (
    <View style={style}>
      <GradientFill colors={SKY} />
      <Svg width={lens.width} height={lens.height} style={{ position: 'absolute' }}>
        {RANGES.map((range) => (
          <Path key={range.color} d={rangePath(range, { view, aim, horizon })} fill={range.color} />
        ))}
      </Svg>
      {aim === useAim.getInitialState() && (
        <Text variant='caption' style={HINT}>
          Pretend camera: scroll or use the arrow keys to look around
        </Text>
      )}
    </View>
  )
}

export const camera = { ...fakeCamera(), Preview }
