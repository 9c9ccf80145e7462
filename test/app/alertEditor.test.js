import { fireEvent, screen } from '@testing-library/react-native'

import { showPlace } from '../../stores/places'
import { fakeAlarms } from '../fakes/alarms'
import { fakeApi } from '../fakes/api'
import { fakeNotifications } from '../fakes/notifications'
import { fakeDialogs } from '../fakes/phone'
import { FLAT, WESTERN_RIDGE } from '../fixtures/horizons'
import { asSpot, INNSBRUCK, LISBON, LONDON, TOKYO } from '../fixtures/places'
import { FAIR_40 } from '../fixtures/skies'
import { pendingAlerts, pendingTimes, storeRules } from '../support/alerts'
import { openApp, passTime, reopenApp, tap } from '../support/app'

const preview = () => screen.getByRole('button', { name: /Next times/ })
const saveButton = () => screen.getByRole('button', { name: 'Save' })

async function change(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value)
  await passTime()
}

async function editNew(options) {
  const services = await openApp({ here: LONDON, ...options })
  await tap('Alerts')
  await tap('New alert')
  return services
}

async function editStored(rule, options) {
  storeRules(rule)
  const services = await openApp({ here: LONDON, ...options })
  await tap('Alerts')
  await tap(/Every day/)
  return services
}

test('it previews the next three times as the rule changes', async () => {
  await editNew()
  expect(preview()).toHaveTextContent(/17:43Today17:45Tomorrow17:47Mon 22 Mar$/)

  await change('Minutes before', 7)
  await tap('Sunday')
  expect(preview()).toHaveTextContent(/18:06Today18:10Mon 22 Mar18:11Tue 23 Mar$/)
})

test('a saved rule is still there after a restart', async () => {
  const services = await editNew()
  await tap('Blue hour, Morning')
  await tap('Save')
  await reopenApp(services)
  await tap('Alerts')

  expect(screen.getByText('30 min before morning blue hour')).toBeOnTheScreen()
})

test('an edit moves the alerts that were scheduled', async () => {
  const { notifications } = await editStored({})
  await tap('1 h')
  await tap('Save')

  expect(pendingTimes(notifications)).toHaveLength(14)
  expect(pendingTimes(notifications)[0]).toBe('2027-03-20 17:13')
})

test('a rule can follow a Spot', async () => {
  const { notifications } = await editNew({ spots: [asSpot(LISBON)] })
  await tap('Here (London)')
  await tap('Lisbon')
  await tap('Save')

  expect(pendingAlerts(notifications)[0].title).toMatch(/Lisbon$/)
})

test('a rule with no days cannot be saved', async () => {
  storeRules({ weekdays: [1] })
  await openApp({ here: LONDON })
  await tap('Alerts')
  await tap(/before sunset/)
  await tap('Monday')

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.')
  expect(saveButton()).toBeDisabled()
})

test('closing with changes asks first', async () => {
  await editNew({ dialogs: fakeDialogs({ agrees: false }) })
  await tap('1 h')
  await tap('Close')

  expect(saveButton()).toBeOnTheScreen()
})

test('a deleted rule can be brought back', async () => {
  const { notifications } = await editStored({})
  await tap('Delete alert')
  expect(notifications.pending()).toEqual([])

  await tap('Undo')
  expect(pendingAlerts(notifications)).toHaveLength(14)
})

describe('the visible time', () => {
  const inInnsbruck = (terrain) => ({
    here: INNSBRUCK,
    at: '2027-09-23T12:00Z',
    api: fakeApi({ terrain }),
  })

  test('is offered with how much the hills move it', async () => {
    await editNew(inInnsbruck(WESTERN_RIDGE))

    expect(screen.getByText('Hills make sunset 56 min earlier here.')).toBeOnTheScreen()
  })

  test('is counted from once it is chosen', async () => {
    const { notifications } = await editNew(inInnsbruck(WESTERN_RIDGE))
    await change('Count from the visible time', true)
    await tap('Save')

    expect(screen.getByText('30 min before visible sunset')).toBeOnTheScreen()
    expect(pendingTimes(notifications, 'Europe/Vienna')[0]).toBe('2027-09-23 17:45')
  })

  test('is not offered on an open horizon', async () => {
    await editNew(inInnsbruck(FLAT))

    expect(screen.queryByText('Count from the visible time')).toBeNull()
  })
})

describe('a minimum score', () => {
  test('takes a free user through the Paywall', async () => {
    await editNew()
    await change('Only for a good sky', true)
    await tap('Unlock Premium')

    expect(screen.getByText('55 Good')).toBeOnTheScreen()
  })

  test('shows day by day why it skips', async () => {
    await editNew({ isPremium: true, api: fakeApi({ sky: FAIR_40 }) })
    await change('Only for a good sky', true)
    await change('Minimum score', 75)
    await tap(/Day by day/)

    expect(screen.getAllByRole('img', { name: 'Sky score 40, Fair' })).toHaveLength(14)
    // Once for each day, and once in the preview.
    expect(screen.getAllByText('Below 75')).toHaveLength(15)
  })

  test('can still be changed after premium has lapsed', async () => {
    await editStored({ minScore: 75 })
    await change('Minimum score', 90)
    await tap('Save')

    expect(screen.getByText('Score 90+')).toBeOnTheScreen()
  })
})

describe('a routine alarm', () => {
  test('rings at the latest time that was picked', async () => {
    const { alarms } = await editNew()
    await tap('Sunrise, Morning')
    await change('Ring as an alarm', true)
    await change('Set a latest time', true)
    await tap(/No later than/)
    await change('Hour', 5)
    await change('Minute', 5)
    await tap('Done')
    await tap('Save')

    expect(pendingTimes(alarms)[0]).toBe('2027-03-21 05:05')
  })

  test('is said to be only a notification before iOS 26', async () => {
    await editNew({ alarms: fakeAlarms({ access: 'unsupported' }) })

    expect(screen.getByText(/Before iOS 26, only a notification/)).toBeOnTheScreen()
  })
})

describe('"Remind me" on Today', () => {
  async function remindOfGoldenHour(options) {
    const services = await openApp({ here: LONDON, ...options })
    fireEvent.press(screen.getAllByRole('button', { name: /Golden hour/ }).at(-1))
    await tap('Remind me')
    return services
  }

  test("starts from the band's phase", async () => {
    const { notifications } = await remindOfGoldenHour()
    await tap('Save')

    expect(pendingTimes(notifications)[0]).toBe('2027-03-20 16:59')
  })

  test('says so if the alert cannot be delivered', async () => {
    await remindOfGoldenHour({ notifications: fakeNotifications({ permission: 'denied' }) })
    await tap('Save')

    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen()
  })

  test('has an unsaved place saved as a Spot first', async () => {
    showPlace(TOKYO)
    const { notifications } = await remindOfGoldenHour()
    expect(saveButton()).toBeDisabled()

    await tap('Save as a Spot')
    await tap('Save')
    expect(pendingAlerts(notifications)[0].title).toMatch(/Tokyo$/)
  })
})
