import { BEST_CANVAS_PERCENT, isGoodScore, scoreLabel, scoreTerms, skyScore } from './score.js'

// The score rewards cirrus even above a solid overcast. From these on, nobody would see it.
const OVERCAST_PERCENT = 80
const FOG_VISIBILITY_M = 1000
const FOG_HUMIDITY_PERCENT = 97

// Where the wording of a good sky changes.
const THIN_CANVAS_PERCENT = 15
const THICK_CANVAS_PERCENT = 70
const LITTLE_LOW_CLOUD_PERCENT = 20

export const HIDDEN_CAUSES = ['lowCloud', 'fog']

function hiddenBy({ lowCloud, visibilityM, humidity }) {
  const isFoggy = Number.isFinite(visibilityM)
    ? visibilityM < FOG_VISIBILITY_M
    : humidity >= FOG_HUMIDITY_PERCENT

  if (lowCloud >= OVERCAST_PERCENT) return 'lowCloud'
  return isFoggy ? 'fog' : null
}

function reasonToGo({ lowCloud, midCloud, highCloud }) {
  if (highCloud + midCloud < THIN_CANVAS_PERCENT) return 'clean'
  if (highCloud + midCloud > THICK_CANVAS_PERCENT) return 'veiled'
  return lowCloud <= LITTLE_LOW_CLOUD_PERCENT ? 'canvas' : 'canvasWithGaps'
}

// Names the term that costs the most points.
function reasonToStay(conditions) {
  const loss = ({ weight, value }) => weight * (1 - value)
  const [worst] = scoreTerms(conditions).sort((a, b) => loss(b) - loss(a))

  if (worst.name === 'lowCloud') return 'blocked'
  if (worst.name !== 'canvas') return 'haze'
  return conditions.highCloud + conditions.midCloud > BEST_CANVAS_PERCENT ? 'thick' : 'bare'
}

/**
 * Answers "is it worth going out?" for an hour's readings, or gives null if they have no score.
 * `hidden` is 'lowCloud', 'fog' or null.
 */
export function judgeSky(conditions) {
  const score = skyScore(conditions)
  if (score === null) return null

  const hidden = hiddenBy(conditions)
  const isWorthIt = isGoodScore(score) && !hidden
  const reason = hidden ?? (isWorthIt ? reasonToGo(conditions) : reasonToStay(conditions))
  return { score, label: scoreLabel(score), hidden, isWorthIt, reason, conditions }
}

/** Sorts the best sky first. A yes beats any hidden sky, and an unknown sky comes last. */
export function compareSkies(a, b) {
  if (!a || !b) return Number(Boolean(b)) - Number(Boolean(a))
  return Number(b.isWorthIt) - Number(a.isWorthIt) || b.score - a.score
}
