import { FREE } from '../../../utils/premium/entitlement.js'
import { AMERICAN, FRENCH, SPANISH } from '../../fixtures/formats.js'
import { glanceFiles } from '../../fixtures/glances.js'
import { WESTERN_RIDGE } from '../../fixtures/horizons.js'
import {
  asHere,
  asSpot,
  INNSBRUCK,
  KIRITIMATI,
  LONDON,
  LONGYEARBYEN,
  REYKJAVIK,
  TOKYO,
  TROMSO,
} from '../../fixtures/places.js'
import { GREAT_80, HIDDEN_68, steadyForecast } from '../../fixtures/skies.js'

const SPRING = '2027-03-26T09:00Z'
const ODD_SPOT = asSpot(TOKYO, { name: '</script><b>"\' {left} $1 \\ 東京' })

function glanceOf(places, { sky = GREAT_80, horizon = null, ...inputs } = {}) {
  return (now) => {
    const sites = places.map((place) => ({
      place,
      forecast: steadyForecast(place, sky, now),
      horizon,
    }))
    return glanceFiles({ sites, now, ...inputs })
  }
}

function spoiled(file, spoil) {
  return async (now) => {
    const files = await glanceOf([asHere(LONDON)])(now)
    const text = spoil(files.get(file))
    if (text === null) files.delete(file)
    else files.set(file, text)
    return files
  }
}

const SPOILS = {
  missing: () => null,
  empty: () => '',
  'cut short': (text) => text.slice(0, text.length / 2),
  'not an object': () => '[1, 2]',
  'of a newer version': (text) => text.replace('"version":1', '"version":2'),
}

export const CASES = [
  { name: 'across a clock change', at: SPRING, build: glanceOf([asHere(LONDON), asSpot(LONDON)]) },
  {
    name: 'in a valley, in French',
    at: '2027-10-29T16:00Z',
    build: glanceOf([asHere(INNSBRUCK)], { horizon: WESTERN_RIDGE, format: FRENCH }),
  },
  { name: 'deep in polar night', at: '2027-12-10T12:00Z', build: glanceOf([asHere(LONGYEARBYEN)]) },
  { name: 'as polar night ends', at: '2027-02-01T12:00Z', build: glanceOf([asHere(LONGYEARBYEN)]) },
  {
    name: 'as the midnight sun begins, in Spanish',
    at: '2027-05-15T12:00Z',
    build: glanceOf([asHere(TROMSO)], { format: SPANISH }),
  },
  {
    name: 'with sunsets after midnight under a hidden sky',
    at: '2027-06-20T12:00Z',
    build: glanceOf([asHere(REYKJAVIK)], { sky: HIDDEN_68 }),
  },
  {
    name: 'at UTC+14 on a 12-hour clock',
    at: '2027-01-15T11:00Z',
    build: glanceOf([asHere(KIRITIMATI)], { format: AMERICAN }),
  },
  {
    name: 'for a Spot with an odd name',
    at: SPRING,
    placeId: ODD_SPOT.id,
    build: glanceOf([asHere(LONDON), ODD_SPOT]),
  },
  {
    name: 'for a Spot that is gone',
    at: SPRING,
    placeId: 'gone',
    build: glanceOf([asHere(LONDON)]),
  },
  {
    name: 'as premium ends',
    at: SPRING,
    build: glanceOf([asHere(LONDON)], {
      entitlement: { premium: true, expiresAt: Date.parse(SPRING) },
    }),
  },
  { name: 'for a free user', at: SPRING, build: glanceOf([asHere(LONDON)], { entitlement: FREE }) },
  { name: 'with no place', at: SPRING, build: glanceOf([]) },
  ...['index.json', 'here.json'].flatMap((file) =>
    Object.entries(SPOILS).map(([fault, spoil]) => ({
      name: `when ${file} is ${fault}`,
      at: SPRING,
      build: spoiled(file, spoil),
    }))
  ),
]
