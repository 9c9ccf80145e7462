import { plainWords } from '@rimlight/utils/text/plainWords.js'

import { areasCalled, namesBeginning, namesMistyped } from './matches.js'
import { searchKey } from './searchKey.js'

const MOST_RESULTS = 8
// Enough for "New South Wales, Australia".
const MOST_AREA_WORDS = 5

// These add to a place's fame, so each point outweighs ten times the population.
const MAIN_NAME_POINTS = { exact: 3, start: 1, typo: -0.5 }
const OTHER_NAME_POINTS = { exact: 2, start: -0.75, typo: -2 }
// "San Fran" is a name before it is San in France.
const AREA_POINTS = -1.5

/** "paris tx" may be one name, or a name and then an area. Gives each reading that makes sense. */
async function readingsOf(db, words) {
  const readings = [{ name: searchKey(words.join(' ')), areas: null }]
  for (let count = 1; count < words.length && count <= MOST_AREA_WORDS; count++) {
    const areas = await areasCalled(db, words.slice(-count))
    if (areas.length === 0) break
    readings.push({ name: searchKey(words.slice(0, -count).join(' ')), areas })
  }
  return readings
}

function pointsOf({ fame, match, isMain }, reading) {
  const namePoints = isMain ? MAIN_NAME_POINTS : OTHER_NAME_POINTS
  return fame + namePoints[match] + (reading.areas ? AREA_POINTS : 0)
}

async function candidatesBy(lookUp, db, readings) {
  const lists = await Promise.all(
    readings.map(async (reading) => {
      const found = await lookUp(db, reading)
      return found.map((place) => ({ ...place, points: pointsOf(place, reading) }))
    })
  )
  return lists.flat()
}

function bestOf(candidates) {
  const ranked = candidates.toSorted((a, b) => b.points - a.points || a.id - b.id)
  const placesById = new Map(ranked.map((place) => [place.id, place]))
  return [...placesById.values()].slice(0, MOST_RESULTS)
}

/** The places that someone typing `text` most likely means, best first. */
export async function searchPlaces(db, text) {
  const words = plainWords(text)
  if (words.length === 0) return []

  const readings = await readingsOf(db, words)
  const candidates = await candidatesBy(namesBeginning, db, readings)
  if (!candidates.some(({ match }) => match === 'exact')) {
    candidates.push(...(await candidatesBy(namesMistyped, db, readings)))
  }

  // What follows a comma may be an area that we have no term for, as in "Zermatt, Wallis".
  if (candidates.length === 0 && text.includes(',')) return searchPlaces(db, text.split(',')[0])
  return bestOf(candidates)
}
