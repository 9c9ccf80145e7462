import { act, screen } from '@testing-library/react-native'

import { FREE } from '../../utils/premium/entitlement'
import { MINUTE_MS } from '../../utils/time/units'
import { fakeApi } from '../fakes/api'
import { asSpot, LISBON, LONDON, LONGYEARBYEN, PARIS } from '../fixtures/places'
import { GREAT_80, HIDDEN_68 } from '../fixtures/skies'
import { changingHours } from '../fixtures/weeks'
import { openApp, passTime, reopenApp, tap } from '../support/app'

// The app opens on Saturday 20 March.
const SKIES = {
  London: { '2027-03-22 am': GREAT_80, '2027-03-23 pm': GREAT_80, '2027-03-24 pm': HIDDEN_68 },
  Lisbon: { '2027-03-25 pm': GREAT_80 },
  Paris: { '2027-03-26 am': GREAT_80 },
}

function changeableApi() {
  const api = fakeApi()
  api.forecast.mockImplementation(async ({ name }) => ({
    fetchedAt: Date.now(),
    hours: changingHours(SKIES[name] ?? {}, Date.now()),
  }))
  return api
}

const openToday = (options) =>
  openApp({ here: LONDON, isPremium: true, api: changeableApi(), ...options })

async function openWeek(options) {
  const services = await openToday(options)
  await tap('This week')
  return services
}

const button = (name) => screen.queryByRole('button', { name })

describe("Today's row", () => {
  test('names the best evening', async () => {
    await openToday()

    expect(button('This week')).toHaveTextContent(/Best evening is Tuesday80 Great/)
  })

  test('keeps the answer from a free user', async () => {
    await openToday({ isPremium: false })

    expect(button('This week')).not.toHaveTextContent(/Tuesday|80/)
  })
})

test('it leads with the best morning and the best evening', async () => {
  await openWeek()

  expect(button('Best morning')).toHaveTextContent(/Monday80 Great · 05:59/)
  expect(button('Best evening')).toHaveTextContent(/Tuesday80 Great · 18:18/)
})

test("the best evening is marked in its day's row", async () => {
  await openWeek()

  expect(button(/^Tuesday 23 March/)).toHaveTextContent(/18:18Best$/)
})

test('a hidden sky says what hides it', async () => {
  await openWeek()

  expect(button(/^Wednesday 24 March/)).toHaveTextContent(/Low cloud$/)
})

test('a row opens Today for its date', async () => {
  await openWeek()
  await tap(/^Thursday 25 March/)

  expect(button('Thursday 25 March')).toBeOnTheScreen()
})

test("its seven days move on at the place's midnight", async () => {
  await openWeek({ at: '2027-03-20T23:59Z' })
  await passTime(MINUTE_MS)

  const dates = screen.getAllByText(/^\d+ Mar$/).map((text) => parseInt(text.props.children))
  expect(dates).toEqual([21, 22, 23, 24, 25, 26, 27])
})

test('an old forecast says how old it is', async () => {
  const services = await openToday()
  await reopenApp({ ...services, api: fakeApi({ isOnline: false }) })
  await tap('This week')

  expect(screen.getByText('as of 16:47')).toBeOnTheScreen()
})

test('with no forecast it still gives the times', async () => {
  await openWeek({ api: fakeApi({ isOnline: false }) })

  expect(button(/^Tuesday 23 March/)).toHaveTextContent(/18:18Not yet available$/)
})

test('in polar night every day says that the sun does not rise', async () => {
  await openWeek({ here: LONGYEARBYEN, at: '2027-12-15T12:00Z' })

  expect(screen.getAllByRole('button', { name: /Sun does not rise/ })).toHaveLength(7)
})

test('it locks if premium ends while it is open', async () => {
  const { billing } = await openWeek()
  act(() => billing.change(FREE))
  await passTime()

  expect(button('Best evening')).toBeNull()
})

describe('the comparison of all Spots', () => {
  beforeEach(async () => {
    await openWeek({ spots: [asSpot(PARIS), asSpot(LISBON)] })
    await tap('All Spots')
  })

  test('names the Spot and the day with the best evening', () => {
    expect(button('Best evening')).toHaveTextContent(/ThursdayLisbon80 Great/)
  })

  test('can show mornings instead', async () => {
    await tap('Mornings')

    expect(button(/^Paris, Friday 26 March. Sunrise .* Best morning$/)).toBeOnTheScreen()
  })

  test('opens a Spot and a day on Today', async () => {
    await tap(/^Lisbon, Monday 22 March/)

    expect(button('Lisbon. Change place')).toBeOnTheScreen()
    expect(button('Monday 22 March')).toBeOnTheScreen()
  })
})
