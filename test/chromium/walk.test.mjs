import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { VIEWPORTS } from './support/phone.mjs'
import { loadScenes, openStage } from './support/stage.mjs'

const scenes = await loadScenes()

describe('a walk through the preview, with no console error', () => {
  let stage
  before(async () => {
    stage = await openStage()
  })
  after(() => stage.close())

  for (const scene of scenes) {
    test(`${scene.subject}: ${scene.name}`, async () => {
      assert.deepEqual(await stage.play(scene, { viewport: VIEWPORTS.large, language: 'en' }), [])
    })
  }
})
