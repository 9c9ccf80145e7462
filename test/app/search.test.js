import { fireEvent, screen } from '@testing-library/react-native'

import { usePlaces } from '../../stores/places'
import { useRules } from '../../stores/rules'
import { SECOND_MS } from '../../utils/time/units'
import { fakeApi } from '../fakes/api'
import { fakeDialogs, fakeLocation } from '../fakes/phone'
import { asSpot, LISBON, LONDON, PARIS, TOKYO, TROMSO } from '../fixtures/places'
import { ruleWith } from '../fixtures/rules'
import { openApp, passTime, reopenApp, tap } from '../support/app'

const inLondon = () => ({
  here: LONDON,
  location: fakeLocation({ permission: 'granted', position: LONDON }),
})
const row = (name) => screen.queryByRole('button', { name })
const chipOf = (name) => row(`${name}. Change place`)
const hereName = () => usePlaces.getState().here.name

async function openSearch() {
  await tap(/Change place/)
  await tap('Search a place')
}

async function type(text, pauseMs = SECOND_MS) {
  fireEvent.changeText(screen.getByRole('searchbox'), text)
  await passTime(pauseMs)
}

async function searchFor(text) {
  await openSearch()
  await type(text)
}

async function visit(name) {
  await searchFor(name)
  await tap(name)
}

test('acceptance check 2: location denied', async () => {
  await openApp({ location: fakeLocation({ permission: 'denied' }) })
  await tap('Search a place')
  await type('lon')
  await tap('London')

  expect(screen.getByRole('adjustable', { name: 'The sun through the day' })).toBeOnTheScreen()
  expect(screen.getByText('18:13')).toBeOnTheScreen()
})

test('a place searched during onboarding leads on to the next question', async () => {
  await openApp({ isNew: true })
  await tap('Search a place instead')
  await type('lis')
  await tap('Lisbon')
  await tap('Later')

  expect(chipOf('Lisbon')).toBeOnTheScreen()
})

describe('typing', () => {
  test('lists results with their region and country', async () => {
    const { api } = await openApp(inLondon())
    api.search.mockResolvedValue([{ ...PARIS, region: 'Texas', country: 'US' }])
    await searchFor('paris tx')

    expect(row('Paris')).toHaveTextContent(/Texas, United States/)
  })

  test('quickly sends one request', async () => {
    const { api } = await openApp(inLondon())
    await openSearch()
    await type('t', 50)
    await type('to', 50)
    await type('tok')

    expect(api.search.mock.calls.map(([text]) => text)).toEqual(['tok'])
  })

  test('never lets a late reply replace a newer one', async () => {
    const { api } = await openApp(inLondon())
    api.search.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS, [LISBON]))
    )
    await searchFor('lis')
    await type('tok', 10 * SECOND_MS)

    expect(row('Tokyo')).toBeOnTheScreen()
    expect(row('Lisbon')).toBeNull()
  })

  test('says when nothing matches', async () => {
    await openApp(inLondon())
    await searchFor('atlantis')

    expect(screen.getByText('No place by that name')).toBeOnTheScreen()
  })

  test('ends on the first result with the search key', async () => {
    await openApp(inLondon())
    await searchFor('tok')
    fireEvent(screen.getByRole('searchbox'), 'submitEditing')
    await passTime()

    expect(chipOf('Tokyo')).toBeOnTheScreen()
  })

  test('names the range for a latitude of 91', async () => {
    await openApp(inLondon())
    await searchFor('91, 13.405')

    expect(screen.getByRole('alert')).toHaveTextContent(/between −90 and 90/)
  })

  test('keeps coordinates out of the search request', async () => {
    const { api } = await openApp(inLondon())
    await searchFor('52.52, 13.405')

    expect(api.search).not.toHaveBeenCalled()
  })
})

describe('offline', () => {
  const offline = () => ({ ...inLondon(), api: fakeApi({ isOnline: false }) })

  test('pasted coordinates open Today in their own time zone', async () => {
    await openApp(offline())
    await searchFor('geo:52.52,13.405')
    await tap('52.520°N 13.405°E')

    expect(screen.getByText('UTC+1')).toBeOnTheScreen()
  })

  test('a Spot is found without its accents', async () => {
    await openApp({ ...offline(), spots: [asSpot(TROMSO)] })
    await searchFor('tromso')

    expect(row('Tromsø')).toBeOnTheScreen()
  })

  test('a recent place is found after a restart', async () => {
    const services = await openApp(inLondon())
    await visit('Tokyo')
    services.api.isOnline = false
    await reopenApp(services)
    await searchFor('tok')

    expect(row('Tokyo')).toBeOnTheScreen()
  })

  test('a failed search can be tried again', async () => {
    const { api } = await openApp(offline())
    await searchFor('tok')
    api.isOnline = true
    await tap('Try again')
    await passTime(SECOND_MS)

    expect(row('Tokyo')).toBeOnTheScreen()
  })
})

test('recent places can be cleared', async () => {
  await openApp(inLondon())
  await visit('Tokyo')
  await openSearch()
  await tap('Clear recent places')

  expect(row('Tokyo')).toBeNull()
})

describe('the star', () => {
  const threeSpots = [LISBON, PARIS, TROMSO].map((town) => asSpot(town))

  test('saves a Spot', async () => {
    await openApp(inLondon())
    await searchFor('tok')
    await tap('Save Tokyo as a Spot')
    await tap('Back')
    await tap('Spots')

    expect(row(/Tokyo/)).toBeOnTheScreen()
  })

  test('deletes a Spot that is already saved', async () => {
    await openApp({ ...inLondon(), spots: [asSpot(TOKYO)] })
    await searchFor('tok')
    await tap('Remove Tokyo from your Spots')

    expect(usePlaces.getState().spots).toEqual([])
  })

  test('saves a fourth Spot once premium is bought', async () => {
    await openApp({ ...inLondon(), spots: threeSpots })
    await searchFor('tok')
    await tap('Save Tokyo as a Spot')
    await tap('Unlock Premium')

    expect(row('Remove Tokyo from your Spots')).toBeOnTheScreen()
  })

  test('saves no fourth Spot if the Paywall is closed', async () => {
    await openApp({ ...inLondon(), spots: threeSpots })
    await searchFor('tok')
    await tap('Save Tokyo as a Spot')
    await tap('Close')

    expect(usePlaces.getState().spots).toEqual(threeSpots)
  })
})

describe('Here', () => {
  const setAlert = (changes) => useRules.setState({ rules: [ruleWith(changes)] })

  test('stays put on a phone with location', async () => {
    await openApp(inLondon())
    await visit('Tokyo')

    expect(hereName()).toBe('London')
  })

  test('follows the search once location has been turned off', async () => {
    const { location } = await openApp(inLondon())
    location.permission = 'denied'
    await visit('Tokyo')

    expect(hereName()).toBe('Tokyo')
  })

  test.each([
    ['moves with its alert if the user agrees', true, 'Tokyo'],
    ['stays with its alert if the user only wants to look', false, 'London'],
  ])('%s', async (_, agrees, expected) => {
    setAlert()
    await openApp({ here: LONDON, dialogs: fakeDialogs({ agrees }) })
    await visit('Tokyo')

    expect(chipOf('Tokyo')).toBeOnTheScreen()
    expect(hereName()).toBe(expected)
  })

  test('moves without a question when its alert is off', async () => {
    setAlert({ enabled: false })
    await openApp({ here: LONDON, dialogs: fakeDialogs({ agrees: false }) })
    await visit('Tokyo')

    expect(hereName()).toBe('Tokyo')
  })
})
