import { publishGlance } from '../../../jobs/glance'
import { recordForecasts } from '../../../stores/forecasts'
import { usePlaces } from '../../../stores/places'
import { changeSettings } from '../../../stores/settings'
import { fakeGlance } from '../../fakes/glance'
import { asHere, asSpot, LISBON, LONDON, TOKYO } from '../../fixtures/places'
import { GREAT_80, steadyForecast } from '../../fixtures/skies'

let services

/** The files that publishing writes after a change. */
async function writtenAfter(change) {
  await publishGlance(services)
  services.glance.written.length = 0
  change()
  await publishGlance(services)
  return services.glance.written
}

beforeEach(() => {
  services = { glance: fakeGlance(), turns: { giveWay: jest.fn() } }
  usePlaces.setState({ here: asHere(LONDON), spots: [asSpot(LISBON)] })
})

test('the index is written after the places that it lists', async () => {
  await publishGlance(services)

  expect(services.glance.written).toEqual(['here.json', 'spot-Lisbon.json', 'index.json'])
})

test('a new forecast for one place rebuilds only that place', async () => {
  const written = await writtenAfter(() =>
    recordForecasts([steadyForecast(LISBON, GREAT_80, Date.now())])
  )

  expect(written).toEqual(['spot-Lisbon.json', 'index.json'])
})

test('a new language rebuilds every place', async () => {
  expect(await writtenAfter(() => changeSettings({ language: 'fr' }))).toHaveLength(3)
})

test('looking at another place leaves the places alone', async () => {
  expect(
    await writtenAfter(() => usePlaces.setState({ visited: TOKYO, activeId: TOKYO.id }))
  ).toEqual(['index.json'])
})

test("a deleted Spot's file is removed", async () => {
  await writtenAfter(() => usePlaces.setState({ spots: [] }))

  expect(services.glance.files.has('spot-Lisbon.json')).toBe(false)
})

test("a tap gets a turn after each of a place's days", async () => {
  await publishGlance(services)

  expect(services.turns.giveWay.mock.calls.length).toBeGreaterThan(2 * 30)
})

test('a long run that is cut short carries on from its last index', async () => {
  const spots = Array.from({ length: 21 }, (_, number) => asSpot({ ...LISBON, name: `${number}` }))
  usePlaces.setState({ here: null, spots })
  const { glance } = services
  const write = (file, text) =>
    file === 'spot-20.json' ? Promise.reject(new Error('Ended')) : glance.write(file, text)
  await publishGlance({ ...services, glance: { ...glance, write } }).catch(() => {})
  glance.written.length = 0
  await publishGlance(services)

  expect(glance.written).toEqual(['spot-20.json', 'index.json'])
})
