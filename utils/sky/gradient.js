import { clamp, mix, shareOf } from '../numbers.js'

// The sky from zenith to horizon at each height of the sun. All are dark enough for white text.
const SKIES = [
  { elevation: -14, colours: ['#07081c', '#12143a', '#252463'] },
  { elevation: -5, colours: ['#0c1748', '#17358c', '#2a55bd'] },
  { elevation: -2, colours: ['#191c55', '#4b3480', '#a03f63'] },
  { elevation: 2, colours: ['#1f2560', '#5c3a7c', '#b04c36'] },
  { elevation: 12, colours: ['#1e2a63', '#53407d', '#a8524d'] },
  { elevation: 17, colours: ['#182f69', '#32498c', '#6a5f98'] },
  { elevation: 24, colours: ['#12356e', '#1a4f94', '#276bab'] },
]

function mixColours(from, to, share) {
  const channel = (colour, start) => parseInt(colour.slice(start, start + 2), 16)
  const channels = [1, 3, 5].map((start) => mix(channel(from, start), channel(to, start), share))
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`
}

/** Three `#rrggbb` colours, from the top of the sky to the horizon. */
export function skyGradient(sunElevation) {
  const elevation = clamp(sunElevation, SKIES[0].elevation, SKIES.at(-1).elevation)
  const index = SKIES.findIndex((sky, each) => each > 0 && elevation <= sky.elevation)
  const [lower, upper] = [SKIES[index - 1], SKIES[index]]
  const share = shareOf(elevation, lower.elevation, upper.elevation)
  return lower.colours.map((colour, stop) => mixColours(colour, upper.colours[stop], share))
}
