import { act, fireEvent, screen } from '@testing-library/react-native'

import { showPlace } from '../../stores/places'
import { changeSettings } from '../../stores/settings'
import { deleteSpot, restoreSpot } from '../../stores/spots'
import { solarDay } from '../../utils/sun/solarDay'
import { datesFrom } from '../../utils/time/dates'
import { MINUTE_MS, roundToMinute } from '../../utils/time/units'
import { fakeAlarms } from '../fakes/alarms'
import { fakeApi } from '../fakes/api'
import { fakeNotifications } from '../fakes/notifications'
import { fakeDevice, fakeLocation } from '../fakes/phone'
import { asSpot, LISBON, LONDON, LONGYEARBYEN, PARIS, STRASBOURG, TOKYO } from '../fixtures/places'
import { FAIR_40, HIDDEN_68 } from '../fixtures/skies'
import { pendingAlerts, pendingTimes, storeRules } from '../support/alerts'
import { leaveApp, openApp, passTime, resumeApp, tap } from '../support/app'

const SUNRISE_ALARM = { phase: 'sunrise', offsetMin: 0, isAlarm: true }
// London's first sunset alert is due at 17:43.
const JUST_BEFORE = '2027-03-20T17:42Z'
const LISBON_SPOT = asSpot(LISBON)

async function openAlerts(rules, options) {
  storeRules(...rules)
  const services = await openApp({ here: LONDON, ...options })
  await tap('Alerts')
  return services
}

async function switchRule(isOn) {
  fireEvent(screen.getByLabelText(/before sunset$/), 'valueChange', isOn)
  await passTime()
}

async function comeBackAfter(change) {
  await leaveApp()
  change()
  await resumeApp()
}

test('acceptance check 4: alert scheduling', async () => {
  const { notifications } = await openAlerts([])
  await tap('New alert')
  await tap('Sunset, Evening')
  await tap('30 min')
  await tap('Save')

  const sunsets = datesFrom('2027-03-20', 14).map((date) => solarDay(LONDON, date).sunset)
  expect(pendingAlerts(notifications).map(({ at }) => at)).toEqual(
    sunsets.map((sunset) => roundToMinute(sunset) - 30 * MINUTE_MS)
  )
})

test('acceptance check 5: score threshold', async () => {
  const { notifications } = await openAlerts([{ minScore: 75 }], {
    at: JUST_BEFORE,
    api: fakeApi({ sky: FAIR_40 }),
  })
  await passTime(2 * MINUTE_MS)

  expect(notifications.fired()).toEqual([])
  expect(screen.getByText('Below 75')).toBeOnTheScreen()
})

test('the same alert arrives under a sky of 80', async () => {
  const { notifications } = await openAlerts([{ minScore: 75 }], { at: JUST_BEFORE })
  await passTime(2 * MINUTE_MS)

  expect(notifications.fired()).toHaveLength(1)
})

test('acceptance check 10: polar night', async () => {
  storeRules({ phase: 'sunrise' }, SUNRISE_ALARM)
  const { notifications, alarms } = await openApp({ here: LONGYEARBYEN, at: '2027-12-15T11:00Z' })

  expect(screen.getAllByText('Sun does not rise')[0]).toBeOnTheScreen()
  expect([...pendingAlerts(notifications), ...alarms.pending()]).toEqual([])
})

describe('the list', () => {
  test('adds a starter in one tap', async () => {
    const { alarms } = await openAlerts([])
    await tap(/Wake with the sun/)

    expect(pendingTimes(alarms)[0]).toBe('2027-03-21 06:02')
  })

  test('shows a rule as a sentence', async () => {
    await openAlerts([{ phase: 'goldenAM', offsetMin: 75, weekdays: [1, 3] }])

    expect(screen.getByText('1 h 15 min before morning golden hour')).toBeOnTheScreen()
    expect(screen.getByText('Here (London) · Mon, Wed')).toBeOnTheScreen()
  })

  test('leads with the soonest alert of all', async () => {
    await openAlerts([SUNRISE_ALARM, {}])

    expect(screen.getByRole('button', { name: /Next alert/ })).toHaveTextContent(
      /17:43TodaySunset 18:13 · London/
    )
  })

  test('moves a rule on to its next time once it has fired', async () => {
    await openAlerts([{}], { at: JUST_BEFORE })
    expect(screen.getByText('Today, 17:43')).toBeOnTheScreen()

    await passTime(2 * MINUTE_MS)
    expect(screen.getByText('Tomorrow, 17:45')).toBeOnTheScreen()
  })

  test.each([
    ['Waiting for forecast', { minScore: 50 }, { api: fakeApi({ isOnline: false }) }],
    ['Low cloud', { minScore: 50 }, { api: fakeApi({ sky: HIDDEN_68 }) }],
    ['Sun does not rise', { phase: 'sunrise' }, { here: LONGYEARBYEN, at: '2027-12-15T11:00Z' }],
    ['Waiting for a place', {}, { here: null }],
  ])('says "%s" of a rule that will not fire', async (reason, rule, options) => {
    await openAlerts([rule], options)

    expect(screen.getByText(reason)).toBeOnTheScreen()
  })

  test('says how far a full schedule reaches', async () => {
    await openAlerts(Array(10).fill({}))

    expect(screen.getByText(/up to Thursday 25 March, as .* only 60/)).toBeOnTheScreen()
  })

  test('cancels a rule that is switched off', async () => {
    const { notifications } = await openAlerts([{}])
    await switchRule(false)

    expect(notifications.pending()).toEqual([])
  })

  test('asks for a place when a rule is switched on whose Spot is gone', async () => {
    await openAlerts([{ placeId: 'deleted', enabled: false }])
    await switchRule(true)

    expect(screen.getByRole('button', { name: 'Choose a place' })).toBeOnTheScreen()
  })
})

describe('with notifications denied', () => {
  const denied = () => ({ notifications: fakeNotifications({ permission: 'denied' }) })

  test('a rule is saved but not scheduled', async () => {
    const { notifications } = await openAlerts([], denied())
    await tap(/Catch the sunset/)

    expect(screen.getByText('Not scheduled while notifications are off')).toBeOnTheScreen()
    expect(notifications.pending()).toEqual([])
  })

  test("a banner leads to the system's settings", async () => {
    const { links } = await openAlerts([{}], denied())
    await tap('Open Settings')

    expect(links.openSettings).toHaveBeenCalled()
  })

  test('the rules are scheduled once permission is given', async () => {
    const { notifications } = await openAlerts([{}], denied())
    await comeBackAfter(() => (notifications.permission = 'granted'))

    expect(pendingAlerts(notifications)).toHaveLength(14)
    expect(screen.queryByRole('alert')).toBeNull()
  })
})

test('the first alarm asks for both permissions that it needs', async () => {
  const { alarms } = await openAlerts([], {
    notifications: fakeNotifications({ permission: 'undetermined' }),
    alarms: fakeAlarms({ access: 'undetermined' }),
  })
  await tap(/Wake with the sun/)

  expect(alarms.pending()).toHaveLength(14)
})

test('with exact alarms refused, a banner leads to the setting', async () => {
  await openAlerts([{}], { alarms: fakeAlarms({ access: 'inexact' }) })
  expect(screen.getByRole('alert')).toHaveTextContent(/Alarms & reminders/)

  await tap('Allow alarms')
  expect(screen.queryByRole('alert')).toBeNull()
})

test('alerts that the system refused can be tried again', async () => {
  const notifications = fakeNotifications()
  const warning = jest.spyOn(console, 'warn').mockImplementation(() => {})
  const refusal = jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('Refused'))
  await openAlerts([{}], { notifications })
  refusal.mockRestore()
  warning.mockRestore()
  await tap('Try again')

  expect(pendingAlerts(notifications)).toHaveLength(14)
})

describe('a rule for Here', () => {
  const locatedIn = (position) => ({
    here: null,
    device: fakeDevice({ timezone: position.timezone }),
    location: fakeLocation({ permission: 'granted', position }),
  })

  test('moves home from Paris to Strasbourg', async () => {
    const options = { ...locatedIn(PARIS), at: '2027-03-19T20:00Z' }
    const { alarms, location } = await openAlerts([SUNRISE_ALARM], options)
    expect(pendingTimes(alarms, 'Europe/Paris')[0]).toBe('2027-03-20 06:54')

    await comeBackAfter(() => (location.position = STRASBOURG))
    expect(pendingTimes(alarms, 'Europe/Paris')[0]).toBe('2027-03-20 06:33')
  })

  test('travels from London to Tokyo', async () => {
    const { notifications, location, device } = await openAlerts([{}], locatedIn(LONDON))
    await comeBackAfter(() => {
      location.position = TOKYO
      device.settings.timezone = 'Asia/Tokyo'
    })

    expect(notifications.pending()[0].title).toMatch(/Tokyo$/)
    expect(pendingTimes(notifications, 'Asia/Tokyo')[0]).toBe('2027-03-21 17:23')
  })

  test('says that it is on hold in a new zone with no fix', async () => {
    const { location, device } = await openAlerts([{}], locatedIn(LONDON))
    await comeBackAfter(() => {
      location.position = null
      device.settings.timezone = 'Asia/Tokyo'
    })

    expect(screen.getByRole('alert')).toHaveTextContent(/new time zone/)
  })

  test('stays put while another place is looked at', async () => {
    const { notifications } = await openAlerts([{}])
    await act(async () => showPlace(TOKYO))

    expect(pendingTimes(notifications)[0]).toBe('2027-03-20 17:43')
  })
})

test("a deleted Spot's alerts come back with it", async () => {
  const rule = { placeId: LISBON_SPOT.id }
  const { notifications } = await openAlerts([rule], { spots: [LISBON_SPOT] })

  const deleted = await act(async () => deleteSpot(LISBON_SPOT.id))
  expect(notifications.pending()).toEqual([])

  await act(async () => restoreSpot(deleted))
  expect(pendingAlerts(notifications)).toHaveLength(14)
})

test("a notification's tap opens Today for its place and date", async () => {
  const rule = { placeId: LISBON_SPOT.id }
  const { notifications, links } = await openAlerts([rule], { spots: [LISBON_SPOT] })
  await act(async () => links.open(pendingAlerts(notifications)[2].url))

  expect(screen.getByRole('button', { name: 'Lisbon. Change place' })).toBeOnTheScreen()
  expect(screen.getByText('Monday 22 March')).toBeOnTheScreen()
})

test('a change of language rewords what is scheduled', async () => {
  const { notifications } = await openAlerts([{}])
  await act(async () => changeSettings({ language: 'es' }))

  expect(pendingAlerts(notifications)[0].title).toMatch(/^Puesta de sol en 30/)
})

describe('a correction', () => {
  async function correctTo40() {
    storeRules({})
    const services = await openApp({ here: LONDON })
    await passTime(MINUTE_MS)
    await act(async () => services.push.correctTo(FAIR_40))
    await passTime()
    return services
  }

  test('rewords the alerts', async () => {
    const { notifications } = await correctTo40()

    expect(pendingAlerts(notifications)[0].body).toContain('40 Fair. Not worth a trip')
  })

  test('updates Today', async () => {
    await correctTo40()

    expect(screen.getByText('Fair. Not worth a trip')).toBeOnTheScreen()
  })

  test('updates the glance', async () => {
    const { glance } = await correctTo40()
    const index = JSON.parse(await glance.read('index.json'))

    expect(await glance.read(index.places[0].file)).toContain('"score":40')
  })
})
