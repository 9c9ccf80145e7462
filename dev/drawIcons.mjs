// `npm run icons`: draws the mark into the icons and the splash in assets/.

import { fileURLToPath } from 'node:url'

import sharp from 'sharp'

import { colors, gradients } from '../components/theme.js'

// The mark fills 0 to 100. The ridge runs on past that, for Android to crop as it likes.
const RIDGE =
  'M-25 66 L-12 76 L0 72 L14 62 L21 66 L37 47 L52 63 L59 59 L72 70 L84 63 L100 73 L125 64'
const [ZENITH, MID_SKY, EMBER] = gradients.dusk

const MARK = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="72">
    <stop stop-color="${ZENITH}"/><stop offset=".5" stop-color="${MID_SKY}"/>
    <stop offset="1" stop-color="${EMBER}"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop offset=".3" stop-color="${colors.action}" stop-opacity=".7"/>
    <stop offset="1" stop-color="${EMBER}" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="rim" gradientUnits="userSpaceOnUse" x2="100">
    <stop stop-color="${colors.action}" stop-opacity=".1"/><stop offset=".55" stop-color="white"/>
    <stop offset="1" stop-color="${colors.action}" stop-opacity=".1"/>
  </linearGradient>
  <rect x="-25" y="-25" width="150" height="150" fill="url(#sky)"/>
  <circle cx="56" cy="54" r="48" fill="url(#glow)"/>
  <circle cx="56" cy="54" r="18" fill="${colors.action}"/>
  <path d="${RIDGE} V125 H-25 Z" fill="${colors.ridge}"/>
  <path d="${RIDGE}" fill="none" stroke="url(#rim)" stroke-width="1.8" stroke-linejoin="round"/>`

const ROUNDED_MARK = `
  <clipPath id="tile"><rect width="100" height="100" rx="28"/></clipPath>
  <g clip-path="url(#tile)">${MARK}</g>`

// Android tints these itself, and reads only their shape.
const SILHOUETTE = `
  <clipPath id="sky"><path d="${RIDGE} V0 H-25 Z" transform="translate(0 -7)"/></clipPath>
  <circle cx="56" cy="46" r="21" fill="white" clip-path="url(#sky)"/>
  <path d="M14 74 L37 47 L52 63 L59 59 L72 70 L86 63" fill="none" stroke="white" stroke-width="6"
    stroke-linecap="round" stroke-linejoin="round"/>`

const ICONS = [
  { file: 'icon.png', sizePx: 1024, viewBox: '0 0 100 100', drawing: MARK },
  { file: 'adaptive-icon.png', sizePx: 512, viewBox: '-25 -25 150 150', drawing: MARK },
  { file: 'splash.png', sizePx: 560, viewBox: '0 0 100 100', drawing: ROUNDED_MARK },
  { file: 'monochrome-icon.png', sizePx: 512, viewBox: '-30 -30 160 160', drawing: SILHOUETTE },
  { file: 'notification-icon.png', sizePx: 96, viewBox: '8 8 84 84', drawing: SILHOUETTE },
]

for (const { file, sizePx, viewBox, drawing } of ICONS) {
  const svg = `<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${drawing}</svg>`
  await sharp(Buffer.from(svg)).toFile(fileURLToPath(new URL(`../assets/${file}`, import.meta.url)))
}
