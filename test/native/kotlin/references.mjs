// Without the SDK the compiler refuses the code for Android, but it still says which names it cannot
// find. None of them may be one of ours.

import assert from 'node:assert/strict'
import { spawnSync } from 'node:child_process'
import { test } from 'node:test'

import { CLASSES, CORE, emptyFolder } from './runner.mjs'
import { captured, kotlinSources } from '../support/androidModule.mjs'
import { ROOT } from '../support/tools.mjs'

const TOP_LEVEL_NAME =
  /^(?!private)(?:\w+ )*(?:fun|val|class|object|interface) (?:<.+?> )?(?:\S+\.)?(\w+)/gm
const OUR_IMPORT = /^import app\.rimlight\.(?:\w+\.)*(?!R$)(\w+)$/gm
const OTHER_IMPORT = /^import (?!app\.rimlight).*\.(\w+)$/gm

const sourceOf = (folder) => kotlinSources(folder).join('')

for (const folder of ['modules/glance-android/android/src', 'targets/wear/src']) {
  test(`${folder} can see every name of ours that it uses`, () => {
    const source = sourceOf(folder)
    const ours = [
      ...captured(source + sourceOf(CORE), TOP_LEVEL_NAME),
      ...captured(source, OUR_IMPORT),
    ]
    const theirs = captured(source, OTHER_IMPORT)

    const { stderr } = spawnSync('kotlinc', [folder, '-classpath', CLASSES, '-d', emptyFolder()], {
      cwd: ROOT,
      encoding: 'utf8',
    })
    const unresolved = captured(stderr, /unresolved reference '(\w+)'/g)

    assert.ok(unresolved.includes('android'))
    assert.deepEqual(
      unresolved.filter((name) => ours.includes(name) && !theirs.includes(name)),
      []
    )
  })
}
