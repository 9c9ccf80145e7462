// A scene is one short visit to the preview, on a new phone: `{ name, walk, ...setting }`. The same
// scenes are the Chromium tests and the source of the screenshots.

import { readdir } from 'node:fs/promises'
import path from 'node:path'

import { launchChromium } from './browser.mjs'
import { openPhone, SETTING } from './phone.mjs'
import { startPreview } from './preview.mjs'
import { startDevApi } from '../../../dev/server/api.mjs'
import i18n from '../../../localization/i18n.js'
import { createThrowawayDatabase } from '../../support/database.mjs'

const WALKS_DIR = new URL('../walks/', import.meta.url)
// The first visit waits for Metro to build the bundle.
const BUNDLE_TIMEOUT_MS = 600000
const ANIMATION_MS = 900

/** Every scene in walks/, each with its file's name as its `subject`. */
export async function loadScenes() {
  const scenes = []
  for (const file of await readdir(WALKS_DIR)) {
    const walks = await import(new URL(file, WALKS_DIR))
    scenes.push(
      ...walks.default.map((scene) => ({ ...SETTING, ...scene, subject: path.parse(file).name }))
    )
  }
  return scenes
}

export async function openStage() {
  const database = await createThrowawayDatabase({ withPlaces: true })
  const browser = await launchChromium()
  const preview = await startPreview()

  /** Plays a scene and returns its console errors. `shotPath(name)` says where pictures go, if anywhere. */
  async function play(scene, { viewport, language, shotPath }) {
    const clockShiftMs = Date.parse(scene.at) - Date.now()
    const api = await startDevApi({
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      onMail: null,
      now: () => Date.now() + clockShiftMs,
    })
    // An earlier scene may have cached forecasts under another clock.
    await api.db.query('truncate forecasts')
    const { page, errors } = await openPhone(browser, {
      ...scene,
      viewport,
      language,
      apiUrl: api.url,
    })

    // It waits with no picture to take too, since the next step may point at where things come to rest.
    async function shot(name) {
      await page.waitForTimeout(ANIMATION_MS)
      if (shotPath) await page.screenshot({ path: shotPath(name) })
    }

    try {
      await page.goto(preview.url + scene.path, { timeout: BUNDLE_TIMEOUT_MS })
      await scene.walk({
        page,
        api,
        shot,
        t: i18n.getFixedT(language),
        tap: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),
        see: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
      })
      return errors
    } catch (error) {
      await shot('failed')
      throw new Error([`${scene.name}: ${error.message}`, ...errors].join('\n'), { cause: error })
    } finally {
      await page.context().close()
      await api.close()
    }
  }

  return { play, close: () => Promise.all([browser.close(), preview.close(), database.drop()]) }
}
