// npm run import-places -w server -- --regions admin1CodesASCII.txt allCountries.txt

import { statSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { SingleBar } from 'cli-progress'

import { connect, migrate } from './database.js'
import { readPlaces, readRegionNames } from './geocode/geoNames.js'
import { replacePlaces } from './geocode/replacePlaces.js'

const USAGE = `Replaces all the places in the database at DATABASE_URL with those in GeoNames dump files.
Usage: npm run import-places -w server -- --regions admin1CodesASCII.txt <dump.txt>…`

// npm runs a workspace's script in its folder, and notes where the command was typed.
const typedPath = (file) => path.resolve(process.env.INIT_CWD ?? '.', file)

async function importPlaces() {
  const { DATABASE_URL } = process.env
  const { values, positionals } = parseArgs({
    options: { regions: { type: 'string' } },
    allowPositionals: true,
  })
  if (!DATABASE_URL || !values.regions || positionals.length === 0) throw new Error(USAGE)

  const files = positionals.map(typedPath)
  const totalBytes = files.reduce((sum, file) => sum + statSync(file).size, 0)
  const regionNames = await readRegionNames(typedPath(values.regions))
  await migrate(DATABASE_URL)

  const db = connect(DATABASE_URL)
  const bar = new SingleBar({ format: '{bar} {percentage}%, {eta_formatted} left' })
  bar.start(totalBytes, 0)
  try {
    const places = readPlaces(files, (bytes) => bar.increment(bytes))
    return await replacePlaces(db, { places, regionNames })
  } finally {
    bar.stop()
    await db.end()
  }
}

try {
  console.log(`Imported ${(await importPlaces()).toLocaleString('en')} places.`)
} catch (error) {
  console.error(error.message || error.code)
  process.exitCode = 1
}
