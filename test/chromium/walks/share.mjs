import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'

import sharp from 'sharp'

import { CARD_PIXELS } from '../../../utils/journal/card.js'
import { INNSBRUCK } from '../../fixtures/places.js'
import { eveningEntries, savedJournal } from '../support/journal.mjs'

async function showEveryLook({ t, tap, shot }, subject) {
  for (const shape of ['square', 'story']) {
    await tap(t(`share.shapes.${shape}`), 'radio')
    for (const template of ['print', 'arc', 'horizon']) {
      await tap(t(`share.templates.${template}`), 'radio')
      await shot(`${subject}-${shape}-${template}`)
    }
  }
}

async function exportCard({ page, t, tap }) {
  const download = page.waitForEvent('download')
  await tap(t('share.export'))
  return readFile(await (await download).path())
}

export default [
  {
    name: 'exports an entry as a PNG 1080 px wide',
    saved: savedJournal(eveningEntries(1)),
    async walk(stage) {
      const { page, t, tap, shot } = stage
      await tap(t('tabs.journal'), 'tab')
      await tap(/^Eibsee/)
      await tap(t('journal.entry.share'))
      await showEveryLook(stage, 'entry')

      const png = await exportCard(stage)
      const { format, width, height } = await sharp(png).metadata()
      assert.deepEqual({ format, width, height }, { format: 'png', ...CARD_PIXELS.story })
      assert.ok((await sharp(png).stats()).entropy > 5, 'The picture is blank')

      await page.setContent(
        `<img width="100%" src="data:image/png;base64,${png.toString('base64')}">`
      )
      await shot('exported')
    },
  },
  {
    name: 'makes a card of a day on Today',
    here: INNSBRUCK,
    async walk(stage) {
      const { t, tap, see } = stage
      await see(t('sky.input.humidity'))
      await tap(t('today.share'))
      await showEveryLook(stage, 'day')
    },
  },
]
