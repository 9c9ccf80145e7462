import { scoreLabel } from '../../../utils/sky/score'

/** Enough of a sky for a ring in a drawing. */
export default function sampleSky(score) {
  return { score, label: scoreLabel(score), hidden: null }
}
