import { asHere, asSpot, INNSBRUCK, LISBON, LONGYEARBYEN } from '../../fixtures/places.js'
import { ruleWith } from '../../fixtures/rules.js'
import { FAIR_40 } from '../../fixtures/skies.js'

const VIEWPOINT = asSpot(LISBON, { name: 'Miradouro da Senhora do Monte, upper terrace' })

const savedRules = (...rules) => ({
  'rimlight.rules': {
    version: 1,
    state: { rules: rules.map((changes, index) => ruleWith({ id: `rule-${index}`, ...changes })) },
  },
})

const flip = (page, name) => page.getByRole('switch', { name }).last().click()

export default [
  {
    name: 'adds a starter, then makes it an alarm from the visible sunset',
    here: INNSBRUCK,
    path: '/alerts',
    async walk({ page, t, tap, see, shot }) {
      await see(t('alerts.empty.title'))
      await shot('empty')
      await tap(new RegExp(t('alerts.starter.sunset')))
      await see(t('alerts.nextAlert'))
      await shot('one')

      await tap(new RegExp(t('alerts.weeks.everyDay')))
      await see(t('alerts.editor.fromVisible'))
      await shot('editor')
      await flip(page, t('alerts.editor.fromVisible'))
      await shot('editor-visible')
      await tap(t('format.weekdays.long.6'), 'checkbox')
      await shot('editor-days')
      await flip(page, t('alerts.editor.ring'))
      await flip(page, t('alerts.editor.useLatest'))
      await page.getByText(t('alerts.editor.delete')).scrollIntoViewIfNeeded()
      await shot('editor-alarm')
      await tap(t('common.save'))
      await see(t('alerts.nextAlarm'))
    },
  },
  {
    name: 'lists rules of every kind, and follows a correction',
    here: INNSBRUCK,
    spots: [VIEWPOINT],
    isPremium: true,
    path: '/alerts',
    saved: savedRules(
      { phase: 'goldenPM', offsetMin: 20 },
      { minScore: 75, offsetMin: 75, placeId: VIEWPOINT.id },
      {
        phase: 'sunrise',
        offsetMin: 0,
        isAlarm: true,
        latestTime: '07:00',
        weekdays: [1, 2, 4, 5],
      },
      { phase: 'bluePM', placeId: 'deleted', enabled: false, weekdays: [6, 7] }
    ),
    async walk({ page, t, tap, see, shot }) {
      await see(t('sky.label.great'))
      await shot('list')
      await page.getByText(/Rimlight/).scrollIntoViewIfNeeded()
      await shot('list-end')

      await tap(/Miradouro/)
      await page.getByText(t('alerts.editor.minScore')).scrollIntoViewIfNeeded()
      await shot('editor-score')
      await tap(new RegExp(t('alerts.preview.allDays')))
      await see(t('alerts.reason.belowScore', { score: 75 }))
      await shot('days')
      await tap(t('common.close'))

      await page.evaluate((sky) => window.rimlightServices.push.correctTo(sky), FAIR_40)
      await tap(t('common.save'))
      await see(t('alerts.state.nothingDue', { days: 14 }))
      await shot('corrected')
    },
  },
  {
    name: 'says why nothing fires in the polar night, or with notifications off',
    here: LONGYEARBYEN,
    at: '2027-12-21T12:00:00+01:00',
    path: '/alerts',
    saved: savedRules({ phase: 'sunrise' }, { phase: 'goldenAM', enabled: false }),
    async walk({ page, t, see, shot }) {
      await see(t('sun.polar.night'))
      await shot('polar')

      await page.evaluate(() => (window.rimlightServices.notifications.permission = 'denied'))
      await flip(page, /Longyearbyen/)
      await see(t('alerts.banner.notificationsOff'))
      await shot('denied')
    },
  },
  {
    name: 'holds back alerts for Here in a new time zone',
    timezone: 'America/New_York',
    path: '/alerts',
    saved: {
      ...savedRules({}, { phase: 'sunrise', isAlarm: true, latestTime: '07:30' }),
      'rimlight.places': {
        version: 1,
        state: { here: asHere(INNSBRUCK), isHereFromFix: true, hereZone: INNSBRUCK.timezone },
      },
    },
    async walk({ t, see, shot }) {
      await see(t('alerts.banner.away'))
      await shot('away')
    },
  },
]
