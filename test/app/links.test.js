import { act, screen } from '@testing-library/react-native'

import { fakeLinks } from '../fakes/phone'
import { asSpot, LISBON, LONDON } from '../fixtures/places'
import { leaveApp, openApp, passTime, resumeApp, tap } from '../support/app'

const PLACES = { here: LONDON, spots: [asSpot(LISBON)] }
const startBy = (url, options) =>
  openApp({ ...PLACES, links: fakeLinks({ startedBy: url }), ...options })

async function follow({ links }, url) {
  act(() => links.open(url))
  await passTime()
}

test('a link opens Today for its place and date from a cold start', async () => {
  await startBy('rimlight://today?place=spot-Lisbon&date=2027-03-22')

  expect(screen.getByText('Lisbon')).toBeOnTheScreen()
  expect(screen.getByText('Monday 22 March')).toBeOnTheScreen()
})

test('a link brings Today back from another screen', async () => {
  const services = await openApp(PLACES)
  await tap('Settings')
  await follow(services, 'rimlight://today?place=spot-Lisbon')

  expect(screen.getByText('Lisbon')).toBeOnTheScreen()
  expect(screen.queryByText('Display', { includeHiddenElements: true })).toBeNull()
})

test("a widget's link goes back to now from another date", async () => {
  const services = await openApp(PLACES)
  await tap('Next day')
  await follow(services, 'rimlight://today?place=here')

  expect(screen.getByText('Saturday 20 March')).toBeOnTheScreen()
})

test("a locked widget's Paywall closes onto Today", async () => {
  await startBy('rimlight://paywall?feature=widgets')
  await tap('Close')

  expect(screen.getByText('Golden hour in')).toBeOnTheScreen()
})

test('a link to a deleted Spot says so', async () => {
  await startBy('rimlight://today?place=gone')

  expect(screen.getByText('That place is no longer saved.')).toBeOnTheScreen()
})

test('a link with an impossible date opens today', async () => {
  await startBy('rimlight://today?date=2027-02-30')

  expect(screen.getByText('Saturday 20 March')).toBeOnTheScreen()
})

test.each(['today', 'paywall'])(
  'on a first launch, a link to %s still leads to the welcome',
  async (path) => {
    await startBy(`rimlight://${path}`, { isNew: true, here: null, spots: [] })

    expect(screen.getByText('Catch the good light')).toBeOnTheScreen()
  }
)

test('the day after an alert was tapped, Today is on the new day', async () => {
  await startBy('rimlight://today?place=here&date=2027-03-20')
  await leaveApp()
  jest.setSystemTime(new Date('2027-03-21T09:00Z'))
  await resumeApp()

  expect(screen.getByText('Sunday 21 March')).toBeOnTheScreen()
})

test("a premium user's link to a feature's Paywall opens that feature", async () => {
  await startBy('rimlight://paywall?feature=shadowMap', { isPremium: true })

  expect(screen.getByRole('button', { name: /^Play/ })).toBeOnTheScreen()
})
