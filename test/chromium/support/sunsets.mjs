// Pictures of sunsets for the walks, drawn in code. The same number always gives the same picture.

import sharp from 'sharp'

const [WIDTH, HEIGHT] = [1200, 900]

// From the top of the sky to the horizon, then the lit clouds.
const PALETTES = [
  ['#1b2554', '#6b3f7d', '#e2604a', '#ffc46b', '#ff8f70'],
  ['#15345f', '#4d7ba6', '#e9a878', '#ffe3a3', '#ffd0a8'],
  ['#2a1238', '#8c2547', '#ee5a2c', '#ffb13d', '#ff6a3d'],
  ['#0f1b45', '#34418c', '#b06ca6', '#fbb6a0', '#f79ac0'],
  ['#2e3a4d', '#6f6f80', '#d98d4f', '#ffd27a', '#f4b26a'],
]

const noise = (seed) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1

/** Waves of ever finer scale add up to a mountain range. */
function ridge(seed, { foot, height, opacity }) {
  const wave = (x, octave) =>
    (1 - Math.abs(Math.sin((x / 330) * 2 ** octave + 9 * noise(seed + octave)))) / 1.9 ** octave
  const points = Array.from({ length: WIDTH / 4 + 1 }, (_, step) => {
    const level = [0, 1, 2, 3, 4, 5].reduce((sum, octave) => sum + wave(step * 4, octave), 0)
    return `${step * 4},${foot - (height * level) / 2}`
  })
  return `<path d="M0,${foot} ${points.join(' ')} ${WIDTH},${foot}Z" fill="#140d24" opacity="${opacity}"/>`
}

function scene(number) {
  const [top, high, low, glow, cloud] = PALETTES[number % PALETTES.length]
  const shore = HEIGHT * (0.6 + 0.12 * noise(number + 0.1))
  const peak = 70 + 170 * noise(number + 0.2)
  const sun = `cx="${WIDTH * (0.38 + 0.24 * noise(number + 0.3))}" cy="${shore - peak * 0.62}"`

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${top}"/><stop offset="0.4" stop-color="${high}"/>
      <stop offset="0.72" stop-color="${low}"/><stop offset="0.95" stop-color="${glow}"/>
    </linearGradient>
    <radialGradient id="sun">
      <stop offset="0.05" stop-color="#fffbe8"/><stop offset="0.11" stop-color="${glow}" stop-opacity="0.85"/>
      <stop offset="1" stop-color="${low}" stop-opacity="0"/>
    </radialGradient>
    <filter id="clouds">
      <feTurbulence type="fractalNoise" baseFrequency="0.002 0.012" numOctaves="5" seed="${number}"/>
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  4 0 0 0 -1.95"/>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter>
    <filter id="water"><feGaussianBlur stdDeviation="3 9"/></filter>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#140d24"/>
    <use href="#land" transform="matrix(1 0 0 -1 0 ${2 * shore})" filter="url(#water)" opacity="0.7"/>
    <g id="land">
      <rect width="${WIDTH}" height="${shore}" fill="url(#sky)"/>
      <rect width="${WIDTH}" height="${shore}" fill="${cloud}" filter="url(#clouds)" opacity="0.8"/>
      <circle ${sun} r="380" fill="url(#sun)"/>
      ${ridge(number, { foot: shore, height: peak, opacity: 0.72 })}
      ${ridge(number + 50, { foot: shore, height: peak * 0.45, opacity: 0.95 })}
    </g>
  </svg>`
}

/** A JPEG `width` pixels across. */
export function drawSunset(number, width = WIDTH) {
  const svgDotsPerInch = 72
  return sharp(Buffer.from(scene(number)), { density: (svgDotsPerInch * width) / WIDTH })
    .jpeg({ quality: 88 })
    .toBuffer()
}
