import { scoreLabel } from '../../utils/sky/score'
import ScoreRing from '../sky/ScoreRing'

/** The score ring for a sky from the glance, whose label is already translated. */
export default function GlanceRing({ sky, size }) {
  return <ScoreRing sky={sky && { ...sky, label: scoreLabel(sky.score) }} size={size} />
}
