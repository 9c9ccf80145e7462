import assert from 'node:assert/strict'

import sharp from 'sharp'

import { MOST_PHOTO_BYTES } from '../../../utils/journal/entry.js'
import { INNSBRUCK } from '../../fixtures/places.js'
import { eveningEntries, savedJournal } from '../support/journal.mjs'
import { drawSunset } from '../support/sunsets.mjs'

async function choosePhoto({ page, t, tap }, buffer) {
  const chooser = page.waitForEvent('filechooser')
  await tap(t('journal.editor.library'))
  await (await chooser).setFiles({ name: 'sunset.jpg', mimeType: 'image/jpeg', buffer })
}

/** As a camera saves it: on its side, with a tag that says which way is up, and a position. */
async function cameraPhoto() {
  return sharp(await drawSunset(2))
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 15/1 46/1' } })
    .toBuffer()
}

async function keptPhoto(page) {
  const bytes = await page.evaluate(async () => {
    const { photos } = window.rimlightServices
    const [path] = await photos.list()
    return photos.readBytes(path)
  })
  return sharp(bytes).metadata()
}

function troubledEntries() {
  const [first, second, third, fourth] = eveningEntries(4)
  const name = 'Aussichtsplattform oberhalb der Hafelekarspitze'
  return [
    { ...first, syncState: 'failed', place: { ...first.place, name }, sky: null },
    { ...second, syncState: 'synced', localPhotoUri: null, sky: { score: 68, hidden: 'lowCloud' } },
    { ...third, syncState: 'uploading' },
    { ...fourth, syncState: 'local' },
  ]
}

export default [
  {
    name: 'starts empty, and keeps a first photo upright and without its GPS tags',
    here: INNSBRUCK,
    isPremium: true,
    async walk({ page, t, tap, see, shot }) {
      await tap(t('tabs.journal'), 'tab')
      await see(t('journal.empty.title'))
      await shot('empty')
      await tap(t('insights.title'))
      await see(t('insights.empty.title'))
      await shot('insights-empty')

      await tap(t('journal.add'))
      await choosePhoto({ page, t, tap }, await cameraPhoto())
      await tap(t('common.save'))
      await see(t('journal.editor.fault.rating'))
      await shot('editor-unfinished')

      await tap(t('journal.stars', { rating: 4, most: 5 }), 'radio')
      await tap(new RegExp(t('common.choosePlace')))
      await shot('editor-place')
      await tap(/Innsbruck/, 'radio')
      await page.getByRole('textbox', { name: t('journal.editor.note') }).fill('Worth the climb.')
      await shot('editor')
      await tap(t('common.save'))
      await see(t('insights.averageRating'))
      await shot('insights-one')

      const { width, height, exif } = await keptPhoto(page)
      assert.deepEqual({ width, height, exif }, { width: 1200, height: 900, exif: undefined })
    },
  },
  {
    name: 'refuses a photo that is too large',
    async walk({ page, t, tap, see, shot }) {
      await tap(t('tabs.journal'), 'tab')
      await tap(t('journal.add'))
      const padded = Buffer.concat([await drawSunset(1, 100)], MOST_PHOTO_BYTES + 1)
      await choosePhoto({ page, t, tap }, padded)
      await see(t('journal.editor.photoProblem.tooLarge', { most: 25 }))
      await shot('editor-too-large')
    },
  },
  {
    name: 'browses 500 entries as a grid, a calendar and charts',
    isPremium: true,
    saved: savedJournal(eveningEntries(500)),
    async walk({ page, t, tap, see, shot }) {
      await tap(t('tabs.journal'), 'tab')
      await see('Eibsee')
      await shot('grid')

      await tap(t('insights.title'))
      await see('500')
      await shot('insights')
      await page.getByText(t('sky.label.great'), { exact: true }).scrollIntoViewIfNeeded()
      await shot('insights-forecast')
      await tap(t('common.back'))

      await tap(t('journal.calendar.title'))
      await shot('calendar')
      await tap(/^Eibsee/)
      await see(t('journal.entry.forecast.sunset'))
      await shot('entry')
      await tap(t('journal.entry.zoom'))
      await page.getByRole('dialog').dblclick()
      await shot('zoom')
    },
  },
  {
    name: 'shows each sync state',
    saved: { ...savedJournal(troubledEntries()), 'dev.session': 'token' },
    async walk({ page, api, t, tap, see, shot }) {
      await page.route(`${api.url}/**`, (route) => route.abort())
      await page.addInitScript(() => {
        const state = { userId: 'walker', syncEnabled: true }
        localStorage.setItem('rimlight.account', JSON.stringify({ version: 1, state }))
      })
      await page.reload()

      await tap(t('tabs.journal'), 'tab')
      await see(/^Aussicht/)
      await shot('sync-states')
      await tap(/^Aussicht/)
      await see(t('journal.sync.failedMessage'))
      await shot('entry-failed')
      await tap(t('journal.entry.older'))
      await see(t('journal.entry.notDownloaded'))
      await shot('entry-not-downloaded')
    },
  },
]
