import assert from 'node:assert/strict'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'
import { before, describe, test } from 'node:test'

import { ROOT, run, scratchFolder } from '../native/support/tools.mjs'

const env = {
  ...process.env,
  CI: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example',
}

const FLAGS = ['--source-maps']
// Hermes ships no compiler for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') FLAGS.push('--no-bytecode')

const megabytes = (files) =>
  (files.reduce((sum, file) => sum + statSync(file).size, 0) / 1e6).toFixed(1)

function exportBundle(project, platform) {
  const folder = scratchFolder()
  run('npx', ['expo', 'export', '--platform', platform, ...FLAGS, '--output-dir', folder], {
    env,
    cwd: path.join(ROOT, project),
  })

  const readJson = (file) => JSON.parse(readFileSync(path.join(folder, file)))
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform]
  return {
    ownSources: readJson(`${bundle}.map`).sources.filter(
      (source) => !source.includes('node_modules')
    ),
    bytecodeMb: megabytes([path.join(folder, bundle)]),
    assetsMb: megabytes(assets.map((asset) => path.join(folder, asset.path))),
  }
}

for (const platform of ['ios', 'android']) {
  describe(`the production bundle for ${platform}`, () => {
    let exported
    before(() => {
      exported = exportBundle('.', platform)
    })

    test('holds the real services', (context) => {
      assert.ok(exported.ownSources.includes('/services/billing.js'))
      context.diagnostic(`${exported.bytecodeMb} MB of bytecode, ${exported.assetsMb} MB of assets`)
    })

    test('holds nothing from dev/, test/ or server/', () => {
      assert.deepEqual(
        exported.ownSources.filter((source) => /^\/(dev|test|server)\//.test(source)),
        []
      )
    })
  })
}

test('the dev entry builds for a phone', () => {
  assert.ok(exportBundle('dev', 'android').ownSources.includes('/dev/phone.js'))
})
