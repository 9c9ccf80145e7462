// npm run build:map
// Writes assets/map.html: one file with MapLibre, the code in page/ and the tiles of the world.

import { writeFile } from 'node:fs/promises'

import { build } from 'esbuild'

import { readShapes } from './world/shapes.mjs'
import { worldTiles } from './world/tiles.mjs'
import { readTowns } from './world/towns.mjs'

const PAGE_FILE = new URL('../assets/map.html', import.meta.url)

// The page may use what it holds, and nothing from a network or the phone's files.
const CONTENT_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'worker-src blob:',
  'connect-src blob:',
  'font-src data:',
].join('; ')

async function bundle(entry) {
  const { outputFiles } = await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: [entry],
    bundle: true,
    minify: true,
    format: 'iife',
    loader: { '.ttf': 'dataurl' },
    write: false,
  })
  return outputFiles[0].text
}

// A tag for each tile, because WebKit is several times slower to read one huge tag.
const tileTag = ({ path, bytes }) =>
  `<script type="text/plain" id="world://${path}">${Buffer.from(bytes).toString('base64')}</script>`

const tiles = worldTiles(readShapes(), await readTowns())

const html = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no, viewport-fit=cover">
<title>Rimlight</title>
<style>${await bundle('./page/page.css')}</style>
<div id="map"></div>
${Array.from(tiles, tileTag).join('\n')}
<script type="text/plain" id="worker">${await bundle('maplibre-gl/dist/maplibre-gl-worker.mjs')}</script>
<script>${await bundle('./page/index.js')}</script>
`

await writeFile(PAGE_FILE, html)
console.log(`Wrote assets/map.html (${(html.length / 1e6).toFixed(1)} MB)`)
