// Reads GeoNames' dump files: tab-separated UTF-8, with no header and no quoting.

import { createReadStream } from 'node:fs'
import { createInterface } from 'node:readline'

import { kindOf } from './kinds.js'

const PLACE_COLUMNS = [
  'id',
  'name',
  'asciiName',
  'otherNames',
  'latitude',
  'longitude',
  'featureClass',
  'featureCode',
  'country',
  'otherCountries',
  'admin1',
  'admin2',
  'admin3',
  'admin4',
  'population',
  'elevation',
  'terrainElevation',
  'timezone',
  'changedOn',
]
const REGION_COLUMNS = ['code', 'name', 'asciiName', 'id']
const COUNTRY_OR_NONE = /^([A-Z]{2})?$/

export const GEONAMES_CREDIT = {
  subject: 'places',
  name: 'GeoNames',
  licence: 'CC BY 4.0',
  url: 'https://www.geonames.org',
}

function rowOf(line, columns) {
  const values = line.trimEnd().split('\t')
  if (values.length !== columns.length) {
    throw new Error(`expected ${columns.length} columns between tabs, and found ${values.length}`)
  }
  const row = Object.fromEntries(columns.map((column, index) => [column, values[index].trim()]))
  if (row.name.includes('\uFFFD')) throw new Error('the text is not UTF-8')
  return row
}

async function* readRows(file, { columns, parse, onBytes }) {
  let lineNumber = 0
  for await (const line of createInterface({
    input: createReadStream(file),
    crlfDelay: Infinity,
  })) {
    lineNumber += 1
    onBytes?.(Buffer.byteLength(line) + 1)
    if (line.trim() === '') continue
    try {
      yield parse(rowOf(line, columns))
    } catch (error) {
      throw new Error(
        `${file}, line ${lineNumber}: ${error.message}. Use GeoNames' own file, unzipped.`
      )
    }
  }
}

function numberIn(row, column, limit = Number.MAX_SAFE_INTEGER) {
  const value = Number(row[column])
  const isSound = row[column] !== '' && Math.abs(value) <= limit
  if (!isSound) throw new Error(`"${row[column]}" is not a valid ${column}`)
  return value
}

function placeOf(row) {
  // A few features far out at sea have no zone.
  if (!kindOf(row.featureCode) || !row.timezone) return null
  if (!COUNTRY_OR_NONE.test(row.country)) throw new Error(`"${row.country}" is not a country code`)
  return {
    id: numberIn(row, 'id'),
    name: row.name.normalize(),
    otherNames: [row.asciiName, ...row.otherNames.split(',')],
    featureCode: row.featureCode,
    area: `${row.country}.${row.admin1}`,
    lat: numberIn(row, 'latitude', 90),
    lon: numberIn(row, 'longitude', 180),
    population: numberIn(row, 'population'),
    timezone: row.timezone,
  }
}

/** Streams the places worth searching for from files such as cities500.txt or allCountries.txt. */
export async function* readPlaces(files, onBytes) {
  for (const file of files) {
    for await (const place of readRows(file, { columns: PLACE_COLUMNS, parse: placeOf, onBytes })) {
      if (place) yield place
    }
  }
}

/** Region names by code, from admin1CodesASCII.txt. */
export async function readRegionNames(file) {
  const names = new Map()
  for await (const row of readRows(file, { columns: REGION_COLUMNS, parse: (row) => row })) {
    names.set(row.code, row.name)
  }
  return names
}
