import assert from 'node:assert/strict'
import { test } from 'node:test'

import { projectFiles, run } from './support/tools.mjs'

test('every Swift file parses', () => {
  assert.equal(run('swiftc', ['-frontend', '-parse', ...projectFiles('*.swift')]), '')
})

test('ktlint has nothing to say about any Kotlin file', () => {
  assert.equal(run('ktlint', ['--log-level=error', ...projectFiles('*.kt', '*.kts')]), '')
})
