// `npm run screenshots:readme`: joins some of the walk's screenshots into the README's picture.

import sharp from 'sharp'

import { VIEWPORTS } from '../test/chromium/support/phone.mjs'

const SHOTS = [
  'today-evening',
  'skyline-sunset',
  'spots-list',
  'map-shadows-golden',
  'widgets-previews',
]
const GAP_PX = 16

const { width, height } = VIEWPORTS.large
const corners = Buffer.from(
  `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="36"/></svg>`
)

function rounded(shot) {
  return sharp(`screenshots/large-en/${shot}.png`)
    .resize(width, height)
    .composite([{ input: corners, blend: 'dest-in' }])
    .toBuffer()
}

const join = { across: SHOTS.length, shim: GAP_PX, background: 'transparent' }
await sharp(await Promise.all(SHOTS.map(rounded)), { join })
  .png()
  .toFile('docs/screens.png')
