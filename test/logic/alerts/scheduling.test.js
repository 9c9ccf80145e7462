import { scheduleAlerts } from '../../../jobs/alerts'
import { prepare, refreshInBackground } from '../../../jobs/lifecycle'
import { recordForecasts } from '../../../stores/forecasts'
import { moveHereTo, recordFix, usePlaces } from '../../../stores/places'
import { findRule, removeRule, saveRule } from '../../../stores/rules'
import { asHere, LONDON, NEW_YORK, PARIS, STRASBOURG } from '../../fixtures/places'
import { GREAT_80, steadyForecast } from '../../fixtures/skies'
import { backgroundServices, pendingAlerts, pendingTimes, storeRules } from '../../support/alerts'
import { reloadStores } from '../../support/stores'

const SUNRISE_ALARM = { phase: 'sunrise', offsetMin: 0, isAlarm: true }

let services
let notifications
let alarms

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-03-20T12:00Z') })
  services = backgroundServices()
  notifications = services.notifications
  alarms = services.alarms
  await prepare(services)
  usePlaces.setState({ here: asHere(LONDON), isHereFromFix: true, hereZone: 'Europe/London' })
})

afterEach(() => jest.restoreAllMocks())

async function schedule(...rules) {
  storeRules(...rules)
  await scheduleAlerts(services)
}

function spyOnChanges() {
  const spies = ['schedule', 'cancel'].map((method) => jest.spyOn(notifications, method))
  return () => spies.flatMap((spy) => spy.mock.calls).length
}

test('a second run touches nothing', async () => {
  await schedule({})
  const countChanges = spyOnChanges()
  await scheduleAlerts(services)

  expect(countChanges()).toBe(0)
})

test('a forecast for one evening rewords that alert alone', async () => {
  await schedule({})
  const countChanges = spyOnChanges()
  const hours = [{ time: Date.parse('2027-03-21T18:00Z'), ...GREAT_80 }]
  recordForecasts([{ ...steadyForecast(LONDON, GREAT_80, Date.now()), hours }])
  await scheduleAlerts(services)

  expect(countChanges()).toBe(1)
  expect(pendingAlerts(notifications)[1].body).toContain('80 Great')
})

test('runs that overlap leave only what the last edit asked for', async () => {
  await Promise.all([10, 20, 30].map((offsetMin) => schedule({ offsetMin })))
  const underWay = schedule({ offsetMin: 45 })
  await Promise.resolve()
  await Promise.all([underWay, schedule({ offsetMin: 60 })])

  expect(pendingTimes(notifications)).toHaveLength(14)
  expect(pendingTimes(notifications)[0]).toBe('2027-03-20 17:13')
})

test.each(['cancel', 'schedule'])(
  'the run after one that broke off in a %s leaves no duplicate or orphan',
  async (method) => {
    await schedule({})
    jest.spyOn(console, 'warn').mockImplementation(() => {})
    jest.spyOn(notifications, method).mockRejectedValueOnce(new Error('The system refused'))
    await schedule({ offsetMin: 60 })

    await reloadStores()
    await scheduleAlerts(services)

    expect(pendingAlerts(notifications).map(({ id }) => id)).toEqual(findRule('r0').scheduledIds)
    expect(pendingAlerts(notifications)).toHaveLength(14)
  }
)

test('alarms that fail do not keep the notifications from being scheduled', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {})
  jest.spyOn(alarms, 'schedule').mockRejectedValue(new Error('The system refused'))
  await schedule(SUNRISE_ALARM, {})

  expect(pendingAlerts(notifications)).toHaveLength(14)
})

test('deleting the last rule leaves nothing behind', async () => {
  await schedule({})
  removeRule('r0')
  await scheduleAlerts(services)

  expect(notifications.pending()).toEqual([])
})

test('notifications and alarms share the 60', async () => {
  await schedule({}, {}, {}, SUNRISE_ALARM, SUNRISE_ALARM)

  expect(notifications.pending().length + alarms.pending().length).toBe(60)
})

test('an alarm that is due is not cancelled while the system still lists it', async () => {
  await schedule(SUNRISE_ALARM)
  jest.spyOn(alarms, 'list').mockResolvedValue(await alarms.list())
  jest.setSystemTime(alarms.pending()[0].at)
  await scheduleAlerts(services)

  expect(alarms.fired()).toHaveLength(1)
})

test('an alarm that rang does not ring again that day further west, even after a restart', async () => {
  usePlaces.setState({ here: asHere(STRASBOURG) })
  await schedule(SUNRISE_ALARM)

  jest.setSystemTime(new Date('2027-03-21T06:40+01:00'))
  await reloadStores()
  await scheduleAlerts(services)
  usePlaces.setState({ here: asHere(PARIS) })
  await scheduleAlerts(services)

  expect(pendingTimes(alarms, 'Europe/Paris')[0]).toBe('2027-03-22 06:50')
})

test('saving an edit that was begun earlier does not forget what has fired since', async () => {
  storeRules({})
  const draft = { ...findRule('r0'), offsetMin: 5 }
  await scheduleAlerts(services)

  jest.setSystemTime(new Date('2027-03-20T17:50Z'))
  saveRule(draft)
  await scheduleAlerts(services)

  expect(pendingTimes(notifications)[0]).toBe('2027-03-21 18:10')
})

test.each(['unsupported', 'undetermined', 'denied', 'inexact'])(
  'with alarm access %s, an alarm is sent as a loud notification',
  async (access) => {
    alarms.access = access
    await schedule(SUNRISE_ALARM)

    expect(alarms.pending()).toEqual([])
    expect(pendingAlerts(notifications).filter(({ isAlarm }) => isAlarm)).toHaveLength(14)
  }
)

test('notifications are set again once exact alarms are allowed', async () => {
  alarms.access = 'inexact'
  await schedule({})
  const countChanges = spyOnChanges()
  alarms.access = 'granted'
  await scheduleAlerts(services)

  expect(countChanges()).toBe(15)
})

describe('a background run in a new time zone with no new fix', () => {
  async function wakeIn(timezone) {
    services.device.settings.timezone = timezone
    await refreshInBackground(services)
  }

  beforeEach(() => schedule(SUNRISE_ALARM))

  test("holds back Here's sun alerts", async () => {
    await wakeIn('America/New_York')

    expect(alarms.pending()).toEqual([])
  })

  test('holds them back for a searched Here too', async () => {
    await wakeIn('Europe/London')
    moveHereTo(LONDON)
    await wakeIn('America/New_York')

    expect(alarms.pending()).toEqual([])
  })

  test('says so in one notification, however often it runs', async () => {
    for (const hour of ['12', '13', '14']) {
      jest.setSystemTime(new Date(`2027-03-20T${hour}:00Z`))
      await wakeIn('America/New_York')
    }

    expect(notifications.fired()).toMatchObject([{ title: 'Sun alerts for Here are on hold' }])
  })

  test('says nothing when no rule follows Here', async () => {
    usePlaces.setState({ spots: [{ ...PARIS, id: 'spot' }] })
    storeRules({ placeId: 'spot' })
    await wakeIn('America/New_York')

    expect(notifications.pending()).toHaveLength(15)
  })

  test('is undone by a fix', async () => {
    await wakeIn('America/New_York')
    recordFix(NEW_YORK)
    await scheduleAlerts(services)

    expect(pendingTimes(alarms, 'America/New_York')[0]).toBe('2027-03-21 06:58')
    expect(notifications.pending()).toMatchObject([{ title: 'Your alerts are about to run out' }])
  })

  test('holds nothing back if the new zone keeps the same clock', async () => {
    await wakeIn('Europe/Dublin')

    expect(alarms.pending()).toHaveLength(14)
  })
})
