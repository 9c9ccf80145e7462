import assert from 'node:assert/strict'

import { asSpot, INNSBRUCK, LONGYEARBYEN, SAN_FRANCISCO } from '../../fixtures/places.js'
import { FIVE_SPOTS } from '../../fixtures/spots.js'
import { dragAndHold, repeatUntilSeen } from '../support/gestures.mjs'

const LONG_NAME = 'Twin Peaks, the second lay-by above the reservoir'

export default [
  {
    name: 'sorts, swipes away, brings back and edits Spots',
    here: INNSBRUCK,
    spots: FIVE_SPOTS,
    isPremium: true,
    path: '/spots',
    async walk({ page, t, tap, see, shot }) {
      await see(t('spots.bestTonight'))
      await shot('list')

      await tap(t('spots.order.name'), 'radio')
      await shot('by-name')
      await repeatUntilSeen(page, t('spots.deleted', { name: 'Eibsee' }), async () => {
        const { x, y, width } = await page.getByRole('button', { name: /Eibsee/ }).boundingBox()
        await dragAndHold(page, [x + width - 20, y + 40], [x + width - 190, y + 40])
        await shot('swipe')
        await page.mouse.up()
      })
      await tap(t('common.undo'))

      await tap(t('spots.editList'))
      await shot('editing')
      await tap(t('spots.editNamed', { name: 'Eibsee' }))
      await page.getByLabel(t('spots.form.lat')).fill('91')
      await tap(t('common.save'))
      await see(t('spots.problem.latRange'))
      await shot('sheet')

      await page.getByLabel(t('spots.form.lat')).fill('−33.87 151.21')
      await tap(t('common.save'))
      await tap(t('spots.done'))
      await see('UTC+10')
    },
  },
  {
    name: 'keeps a half-typed first Spot when its sheet is dismissed',
    here: INNSBRUCK,
    path: '/spots',
    async walk({ page, t, tap, see, shot }) {
      await see(t('spots.empty.title'))
      await shot('empty')

      await tap(t('spots.add'))
      await page.getByLabel(t('spots.form.name')).click()
      await page.keyboard.type('Museum Island')
      await shot('new')
      await page.getByRole('button', { name: t('common.save') }).click({ trial: true })
      const question = page.waitForEvent('dialog')
      await page.mouse.click(100, 10)
      const firstQuestion = await question
      page.on('dialog', () => assert.fail('It asked twice'))
      await firstQuestion.dismiss()

      await page.getByLabel(t('spots.form.lat')).fill('52,52')
      await page.getByLabel(t('spots.form.lon')).fill('13,405')
      await tap(t('common.save'))
      await see(t('spots.saved', { name: 'Museum Island' }))
    },
  },
  {
    name: 'shows a long name, a polar night and old scores to a free user',
    at: '2027-12-21T21:00:00+01:00',
    here: INNSBRUCK,
    spots: [FIVE_SPOTS[0], asSpot(LONGYEARBYEN), asSpot(SAN_FRANCISCO, { name: LONG_NAME })],
    path: '/spots',
    async walk({ page, api, t, see, shot }) {
      await see(t('spots.bestTomorrow'))
      await page.route(`${api.url}/**`, (route) => route.abort())
      await page.reload()
      await see(t('format.asOf', { time: '21:0' }))
      await shot('offline')
    },
  },
]
