import { act, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { HOUR_MS } from '../../utils/time/units'
import { fakeApi } from '../fakes/api'
import { fakeLocation } from '../fakes/phone'
import { LONDON } from '../fixtures/places'
import { FAIR_40, GREAT_80, HIDDEN_68 } from '../fixtures/skies'
import { openApp, passTime, reopenApp, tap } from '../support/app'

const never = () => new Promise(() => {})

test('acceptance check 3: offline cache', async () => {
  const services = await openApp({ at: '2027-03-20T14:05Z', here: LONDON })
  services.api.isOnline = false
  await reopenApp(services, { at: '2027-03-20T14:20Z' })

  expect(screen.getAllByText('80 Great')).not.toHaveLength(0)
  expect(screen.getByText('as of 14:05')).toBeOnTheScreen()
  expect(screen.getByText('18:13')).toBeOnTheScreen()
})

test('sun times wait for neither the network nor a fix', async () => {
  await openApp({
    here: LONDON,
    api: { ...fakeApi(), forecast: never, horizon: never },
    location: { ...fakeLocation(), locate: never },
  })

  expect(screen.getByText('18:13')).toBeOnTheScreen()
  expect(screen.getByLabelText('Loading the forecast')).toBeOnTheScreen()
})

test('a forecast gains its "as of" once it is an hour old', async () => {
  await openApp({ at: '2027-03-20T14:05Z', here: LONDON })
  expect(screen.queryByText(/as of/)).toBeNull()

  await passTime(HOUR_MS)
  expect(screen.getByText('as of 14:05')).toBeOnTheScreen()
})

test('a hidden sky is never called worth it', async () => {
  await openApp({ here: LONDON, api: fakeApi({ sky: HIDDEN_68 }) })

  expect(screen.getByText('Low cloud will probably hide the sky.')).toBeOnTheScreen()
  expect(screen.queryByText(/Worth going out/)).toBeNull()
})

test("after the evening's last light, the verdict is on tomorrow morning", async () => {
  await openApp({ at: '2027-03-20T19:00Z', here: LONDON })

  expect(screen.getByText('Tomorrow morning · 06:02')).toBeOnTheScreen()
})

test('an hour with no cloud reading is not yet available', async () => {
  await openApp({ here: LONDON, api: fakeApi({ sky: { ...GREAT_80, lowCloud: null } }) })

  expect(screen.getByText('Not yet available')).toBeOnTheScreen()
})

test('a forecast that could not be loaded can be tried again', async () => {
  const { api } = await openApp({ here: LONDON, api: fakeApi({ isOnline: false }) })
  api.isOnline = true
  await tap('Try again')

  expect(screen.getByText('Great. Worth going out')).toBeOnTheScreen()
})

test('pulling down renews the score', async () => {
  const { api } = await openApp({ here: LONDON })
  api.sky = FAIR_40
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

  expect(screen.getByText('Fair. Not worth a trip')).toBeOnTheScreen()
})
