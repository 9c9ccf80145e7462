// The colours that carry meaning. The theme takes them from here, and the glance hands them on.

export const BAND_COLORS = { night: '#312e81', blue: '#3b82f6', golden: '#f59e0b', day: '#7dd3fc' }

export const SCORE_COLORS = { poor: '#a1a1aa', fair: '#7dd3fc', good: '#fbbf24', great: '#fb7185' }

/** A hidden sky is as grey as a poor one, whatever its score. */
export function skyColor(sky) {
  return SCORE_COLORS[sky.hidden ? 'poor' : sky.label]
}
