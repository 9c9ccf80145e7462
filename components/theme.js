// Every colour, typeface and radius stands here once. Tailwind's config reads them, so each colour
// is also a class: `bg-panel`, `text-muted`, `border-line`, `bg-band-golden`.

import { BAND_COLORS, SCORE_COLORS } from '../utils/palette.js'

export const colors = {
  ground: '#09090b',
  panel: '#18181b',
  raised: '#27272a',
  selected: '#3f3f46',
  line: 'rgba(255,255,255,0.1)',
  frost: 'rgba(255,255,255,0.14)',
  smoke: 'rgba(9,9,11,0.72)',
  ink: '#ffffff',
  soft: '#f4f4f5',
  muted: '#a1a1aa',
  action: '#fbbf24',
  on: '#10b981',
  danger: '#f87171',
  sunlight: '#fde68a',
  ridge: '#1c1326',
  band: BAND_COLORS,
  score: SCORE_COLORS,
}

export const gradients = {
  morning: ['#1e3a6e', '#83557a'],
  evening: ['#4a2a66', '#b04c36'],
  dusk: ['#1f2560', '#5c3a7c', '#b04c36'],
}

export const fonts = {
  light: 'Outfit_300Light',
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
}

export const radii = { panel: 20, control: 14 }

export const spacing = { page: 16, gap: 10, touch: 44 }

export const TAB_BAR_PX = 60

// A drag must go this far sideways before it stops being a scroll.
export const DRAG_START_PX = 8

/** A `#rrggbb` colour at an opacity from 0 to 1. */
export function faded(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  )
}
