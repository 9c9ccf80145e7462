import { answerAt, openGlance } from '../../../utils/glance/read'
import { toSeconds } from '../../../utils/glance/rows'
import { ANSWERS } from '../../../utils/voice/answers'
import { AMERICAN, ENGLISH, FRENCH, plain, SPANISH } from '../../fixtures/formats'
import { glanceFiles } from '../../fixtures/glances'
import { WESTERN_RIDGE } from '../../fixtures/horizons'
import {
  asHere,
  asSpot,
  INNSBRUCK,
  LISBON,
  LONGYEARBYEN,
  REYKJAVIK,
  TROMSO,
} from '../../fixtures/places'
import { FAIR_40, GREAT_80, HIDDEN_68, steadyForecast } from '../../fixtures/skies'

const AFTERNOON = '2027-09-23T17:49+02:00'

function ask(question, { at = AFTERNOON, place = INNSBRUCK, sky = GREAT_80, ...rest } = {}) {
  const now = Date.parse(at)
  const forecast = steadyForecast(place, sky, now)
  const setting = {
    place,
    forecast,
    horizon: null,
    now,
    format: ENGLISH,
    deviceZone: place.timezone,
  }
  return plain(ANSWERS[question]({ ...setting, ...rest }).text)
}

describe('when is sunset', () => {
  test('gives the visible time too', () => {
    expect(ask('sunset', { horizon: WESTERN_RIDGE })).toBe(
      'Sunset in Innsbruck is at 19:11. The sun goes behind the hills at 18:15.'
    )
  })

  test('says that the sun has already set', () => {
    expect(ask('sunset', { at: '2027-09-23T21:00+02:00' })).toBe(
      'The sun has already set in Innsbruck. The next sunset is tomorrow at 19:09.'
    )
  })

  test('follows the clock setting', () => {
    expect(ask('sunset', { format: AMERICAN })).toBe('Sunset in Innsbruck is at 7:11 PM.')
  })

  test('does not call a sunset just after midnight tomorrow', () => {
    expect(ask('sunset', { place: REYKJAVIK, at: '2027-06-21T20:00Z' })).toBe(
      'Sunset in Reykjavík is at 00:04, after midnight.'
    )
  })

  test('says that the time is local when the phone is on another clock', () => {
    expect(ask('sunset', { deviceZone: 'Europe/London' })).toMatch(/Times are local\.$/)
  })

  test('says "here" for a position with no name', () => {
    expect(ask('sunset', { place: { ...INNSBRUCK, name: null } })).toBe('Sunset here is at 19:11.')
  })

  test.each([
    ['Le soleil se couche à Innsbruck à 19:11.', FRENCH],
    ['El sol se pone en Innsbruck a las 19:11.', SPANISH],
  ])('is answered "%s"', (answer, format) => {
    expect(ask('sunset', { format })).toBe(answer)
  })
})

test("Spanish takes the singular for one o'clock", () => {
  expect(ask('sunrise', { place: TROMSO, at: '2027-05-18T00:40+02:00', format: SPANISH })).toBe(
    'El sol sale en Tromsø a la 01:01.'
  )
})

test('sunrise in polar night is given with its date', () => {
  expect(ask('sunrise', { place: LONGYEARBYEN, at: '2027-12-21T12:00Z' })).toBe(
    'The sun does not rise in Longyearbyen today. The next sunrise is on 16 February at 11:29.'
  )
})

test('golden hour is given with its start and end', () => {
  expect(ask('goldenHour')).toBe('Golden hour in Innsbruck starts at 18:31. It lasts until 19:30.')
})

test('during golden hour, the wait is for its end', () => {
  expect(ask('untilGoldenHour', { at: '2027-09-23T19:00+02:00' })).toBe(
    'It is golden hour in Innsbruck now. It ends in {left}, at 19:30.'
  )
})

describe('how is the sky', () => {
  test('gives the score and the verdict', () => {
    expect(ask('skyMorning')).toBe(
      'Tomorrow morning, the sky in Innsbruck looks great, at 80 out of 100. It is worth going out.'
    )
  })

  test('warns of a hidden sky', () => {
    expect(ask('skyTonight', { sky: HIDDEN_68 })).toMatch(/Low cloud will probably hide the sky\.$/)
  })

  test('dates an old forecast', () => {
    const forecast = steadyForecast(INNSBRUCK, GREAT_80, Date.parse('2027-09-20T12:00Z'))

    expect(ask('skyTonight', { forecast })).toMatch(/That forecast was made on 20 September\.$/)
  })

  test('admits to having no forecast', () => {
    expect(ask('skyTonight', { forecast: null })).toMatch(/^There is no sky forecast/)
  })
})

describe('which Spot is best', () => {
  const GOOD_58 = { ...GREAT_80, highCloud: 60 }
  const nearby = (name) => asSpot({ ...INNSBRUCK, name })

  async function bestOf(spots, askedAt = AFTERNOON) {
    const now = Date.parse(AFTERNOON)
    const sites = [[asHere(INNSBRUCK), GREAT_80], ...spots].map(([place, sky]) => ({
      place,
      forecast: steadyForecast(place, sky, now),
      horizon: null,
    }))
    const files = await glanceFiles({ sites, now })
    return answerAt(
      await openGlance((file) => files.get(file)),
      'bestSpot',
      toSeconds(Date.parse(askedAt))
    )
  }

  test('names the one with the best sky', async () => {
    expect(
      await bestOf([
        [nearby('Bridge'), FAIR_40],
        [nearby('Ridge'), GREAT_80],
      ])
    ).toBe(
      'Tonight, your best Spot is Ridge, at 80 out of 100, with sunset at 19:11. It is worth going out.'
    )
  })

  test('passes over a hidden sky with a higher score', async () => {
    expect(
      await bestOf([
        [nearby('Bridge'), HIDDEN_68],
        [nearby('Ridge'), GOOD_58],
      ])
    ).toMatch(/is Ridge/)
  })

  test('passes over one too far away to reach', async () => {
    expect(
      await bestOf([
        [asSpot(LISBON), GREAT_80],
        [nearby('Ridge'), GOOD_58],
      ])
    ).toMatch(/is Ridge/)
  })

  test('names the nearer of two with the same sky, as Spots does', async () => {
    const further = asSpot({ ...INNSBRUCK, name: 'Lake', lat: 47.4 })

    expect(
      await bestOf([
        [further, GREAT_80],
        [nearby('Ridge'), GREAT_80],
      ])
    ).toMatch(/is Ridge/)
  })

  test('stays with tonight through dusk', async () => {
    expect(await bestOf([[nearby('Ridge'), GREAT_80]], '2027-09-23T19:20+02:00')).toMatch(
      /^Tonight/
    )
  })

  test('moves on to tomorrow after the last light', async () => {
    expect(await bestOf([[nearby('Ridge'), GREAT_80]], '2027-09-23T21:00+02:00')).toMatch(
      /^Tomorrow evening/
    )
  })

  test('says when there are no Spots', async () => {
    expect(await bestOf([])).toMatch(/^You have no Spots yet/)
  })
})
