import { INNSBRUCK, LONGYEARBYEN } from '../../fixtures/places.js'

export default [
  {
    name: 'previews the widgets and answers a phrase',
    here: INNSBRUCK,
    path: '/widgets',
    async walk({ page, t, see, shot }) {
      await see(t('sky.answer.yes'))
      await shot('previews')
      await page.getByText(t('widgets.phrases.ios.sunset')).click()
      await page.getByText(t('widgets.ask.note.ios')).scrollIntoViewIfNeeded()
      await shot('voice')
      await page.getByText('Apple Watch').scrollIntoViewIfNeeded()
      await shot('how-to')
    },
  },
  {
    name: 'previews them in polar night',
    here: LONGYEARBYEN,
    at: '2027-12-21T12:00:00+01:00',
    isPremium: true,
    path: '/widgets',
    async walk({ t, see, shot }) {
      await see(t('glance.noScore'))
      await shot('polar')
    },
  },
]
