import { act, screen } from '@testing-library/react-native'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { MINUTE_MS } from '../../utils/time/units'
import { fakeApi } from '../fakes/api'
import { fakeLocation } from '../fakes/phone'
import { FLAT, WESTERN_RIDGE } from '../fixtures/horizons'
import {
  INNSBRUCK,
  KATHMANDU,
  LONDON,
  LONGYEARBYEN,
  REYKJAVIK,
  TOKYO,
  TROMSO,
} from '../fixtures/places'
import { layOut, leaveApp, openApp, passTime, resumeApp, tap } from '../support/app'

// At this width, one pixel of the chart is one minute.
const layOutChart = () => layOut(screen.getByRole('adjustable'), { width: 1440 })

test('acceptance check 1: solar times with location', async () => {
  await openApp({ isNew: true, location: fakeLocation({ position: LONDON }) })
  await tap('Allow')
  await tap('Later')

  // The almanac has 06:03:58 and 18:13:07.
  expect(screen.getByText('06:04')).toBeOnTheScreen()
  expect(screen.getByText('18:13')).toBeOnTheScreen()
})

test('acceptance check 8: visible sunset', async () => {
  await openApp({
    at: '2027-09-23T12:00Z',
    here: INNSBRUCK,
    api: fakeApi({ terrain: WESTERN_RIDGE }),
  })

  expect(screen.getByRole('button', { name: /19:11/ })).toHaveTextContent(/Visible 18:15/)
})

test('an open horizon is called so', async () => {
  await openApp({ here: LONDON, api: fakeApi({ terrain: FLAT }) })

  expect(screen.getAllByText('Open horizon')).toHaveLength(2)
})

test('it warns when the hills take the sun before golden hour', async () => {
  await openApp({
    at: '2027-09-23T12:00Z',
    here: INNSBRUCK,
    api: fakeApi({ terrain: WESTERN_RIDGE }),
  })

  expect(screen.getByText(/before golden hour starts/)).toBeOnTheScreen()
})

describe('the countdown', () => {
  test('ticks on the minute', async () => {
    await openApp({ here: LONDON })
    expect(screen.getByText('42 min')).toBeOnTheScreen()

    await passTime(MINUTE_MS)
    expect(screen.getByText('41 min')).toBeOnTheScreen()
  })

  test('leaves the panels unrendered when it ticks', async () => {
    await openApp({ here: LONDON })
    const propsOfPanels = () =>
      ['18:13', 'Great. Worth going out', 'London'].map((text) => screen.getByText(text).props)
    const before = propsOfPanels()
    await passTime(MINUTE_MS)

    propsOfPanels().forEach((props, index) => expect(props).toBe(before[index]))
  })

  test('stops in the background', async () => {
    await openApp({ here: LONDON })
    await leaveApp()
    await passTime(10 * MINUTE_MS)

    expect(screen.getByText('42 min')).toBeOnTheScreen()
  })

  test("counts to last evening's sunset just after midnight", async () => {
    await openApp({ at: '2027-06-22T00:01Z', here: REYKJAVIK })

    expect(screen.getByText('Sunset in')).toBeOnTheScreen()
    expect(screen.getByText('3 min')).toBeOnTheScreen()
  })

  test('counts real time across a clock change', async () => {
    await openApp({ at: '2027-03-28T00:12Z', here: LONDON })

    expect(screen.getByText('5 h')).toBeOnTheScreen()
    expect(screen.getAllByText('06:12 – 06:25')).not.toHaveLength(0)
  })
})

describe('polar days', () => {
  test('polar night names the next sunrise', async () => {
    await openApp({ at: '2027-12-21T11:00Z', here: LONGYEARBYEN })

    expect(screen.getByText('Sun does not rise')).toBeOnTheScreen()
    expect(screen.getByText('Next sunrise 16 February')).toBeOnTheScreen()
  })

  test('the midnight sun is in golden hour and does not set', async () => {
    await openApp({ at: '2027-06-21T00:30+02:00', here: TROMSO })

    expect(screen.getByText(/Golden hour now/)).toBeOnTheScreen()
    expect(screen.getByText('Sun does not set')).toBeOnTheScreen()
  })
})

describe('the date', () => {
  test("moves on at the place's midnight", async () => {
    await openApp({ at: '2027-03-20T23:59+09:00', here: TOKYO })
    await passTime(MINUTE_MS)

    expect(screen.getByText('Sunday 21 March')).toBeOnTheScreen()
  })

  test('steps to the next day', async () => {
    await openApp({ here: LONDON })
    await tap('Next day')

    expect(screen.getByText('06:02')).toBeOnTheScreen()
  })

  test('goes back to today with one tap', async () => {
    await openApp({ here: LONDON })
    await tap('Next day')
    await tap('Go to today')

    expect(screen.getByText('42 min')).toBeOnTheScreen()
  })

  test('can lead with its morning', async () => {
    await openApp({ here: LONDON })
    await tap('Next day')
    await tap('Sunrise', 'radio')

    expect(screen.getByText('Golden hour 05:41 – 06:46')).toBeOnTheScreen()
  })

  test('carries over to the Map', async () => {
    await openApp({ here: LONDON })
    await tap('Next day')
    await tap('Map')

    expect(screen.getByText('Sunday 21 March')).toBeOnTheScreen()
  })

  test('can be picked from a calendar', async () => {
    await openApp({ here: LONDON })
    await tap('Saturday 20 March')
    await tap('Sunday 28 March')

    expect(screen.getByText('06:46')).toBeOnTheScreen()
  })
})

describe('the chart', () => {
  test('reads out the moment under the finger', async () => {
    await openApp({ here: LONDON })
    layOutChart()
    await passTime()
    act(() => getByGestureTestId('day-drag').handlers.onUpdate({ x: 12 * 60 }))

    expect(screen.getByText('Elevation 38.3° · 177° S')).toBeOnTheScreen()
  })

  test('opens the band nearest a tap', async () => {
    await openApp({ here: LONDON })
    layOutChart()
    await passTime()
    act(() => getByGestureTestId('day-tap').handlers.onStart({ x: 19 * 60 }))

    expect(screen.getByRole('heading', { name: 'Blue hour' })).toBeOnTheScreen()
  })
})

test("a place on another clock than the phone's is tagged", async () => {
  await openApp({ here: KATHMANDU })

  expect(screen.getByText('UTC+5:45')).toBeOnTheScreen()
})

test('after a flight, resuming shows the new place on its own date with no tag', async () => {
  const { location, device } = await openApp({
    location: fakeLocation({ permission: 'granted', position: LONDON }),
  })
  await leaveApp()
  location.position = TOKYO
  device.settings.timezone = TOKYO.timezone
  await resumeApp()

  expect(screen.getByText('Tokyo')).toBeOnTheScreen()
  expect(screen.getByText('Sunday 21 March')).toBeOnTheScreen()
  expect(screen.queryByText(/^UTC/)).toBeNull()
})
