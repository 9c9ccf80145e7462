import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { before, describe, test } from 'node:test'

import configPlugins from 'expo/config-plugins.js'

import { prebuild } from './support/prebuild.mjs'
import { projectFiles, ROOT, run } from './support/tools.mjs'
import { deliveriesOf } from '../../utils/alerts/deliveries.js'
import { messagesOf } from '../../utils/alerts/messages.js'
import { ENGLISH } from '../fixtures/formats.js'
import { planFor } from '../fixtures/plans.js'

const ANDROID = path.join(ROOT, 'modules/alarms/android/src/main')
const KOTLIN = path.join(ANDROID, 'java/app/rimlight/alarms')
const SWIFT = path.join(ROOT, 'modules/alarms/ios')

const read = (...parts) => readFileSync(path.join(...parts), 'utf8')
const readAll = (pattern) =>
  projectFiles(pattern)
    .map((file) => read(ROOT, file))
    .join()
const lacking = (needed, present) => needed.filter((name) => !present.includes(name))

function namesIn(text, pattern) {
  const names = [...text.matchAll(pattern)].map(([, name]) => name)
  assert.notEqual(names.length, 0, `Nothing matches ${pattern}`)
  return names
}

describe('the alarms module', () => {
  for (const [platform, moduleClass] of [
    ['apple', 'AlarmsModule'],
    ['android', 'app.rimlight.alarms.AlarmsModule'],
  ]) {
    test(`is linked on ${platform}`, () => {
      const linked = run('npx', ['expo-modules-autolinking', 'resolve', '-p', platform, '--json'])

      assert.ok(linked.includes(`"${moduleClass}"`))
    })
  }

  for (const file of [`${SWIFT}/AlarmsModule.swift`, `${KOTLIN}/AlarmsModule.kt`]) {
    test(`${path.basename(file)} has the functions that JavaScript calls`, () => {
      assert.deepEqual(
        namesIn(read(file), /AsyncFunction[^(]*\("(\w+)"/g),
        namesIn(read(ROOT, 'services/alarms.js'), /native\.(\w+)\(/g)
      )
    })
  }

  for (const [file, fieldPattern] of [
    [`${SWIFT}/SunAlarm.swift`, /^ {2}let (\w+):/gm],
    [`${KOTLIN}/Alarm.kt`, /fields\.get\w+\("(\w+)"/g],
  ]) {
    test(`${path.basename(file)} reads only fields that JavaScript sends`, () => {
      const messages = messagesOf(planFor({ isAlarm: true }), 'UTC', ENGLISH)
      const [alarm] = deliveriesOf(messages, 'granted', ENGLISH.t).toRing

      assert.deepEqual(lacking(namesIn(read(file), fieldPattern), Object.keys(alarm)), [])
    })
  }

  test('has every Android resource that it refers to', () => {
    const xml = readAll('modules/alarms/*.xml')
    const used = [
      ...namesIn(readAll('modules/alarms/*.kt'), /\bR\.\w+\.(\w+)/g),
      ...namesIn(xml, /@\w+\/(\w+)/g),
    ]
    const declared = [
      ...projectFiles('modules/alarms/*.xml').map((file) => path.parse(file).name),
      ...namesIn(xml, /(?: name="|@\+id\/)(\w+)/g),
    ]

    assert.deepEqual(lacking(used, declared), [])
  })
})

describe("the module's Android manifest", () => {
  let parts
  before(async () => {
    const { manifest } = await configPlugins.XML.parseXMLAsync(read(ANDROID, 'AndroidManifest.xml'))
    const [{ activity, service, receiver }] = manifest.application
    parts = [...activity, ...service, ...receiver]
  })

  test('names only classes that exist', () => {
    for (const { $ } of parts) assert.ok(existsSync(`${KOTLIN}/${$['android:name'].slice(1)}.kt`))
  })

  test('lets every part run before the first unlock', () => {
    for (const { $ } of parts) assert.equal($['android:directBootAware'], 'true')
  })

  test('lets no other app ring or stop an alarm', () => {
    for (const { $ } of parts) assert.equal($['android:exported'], 'false')
  })

  test('restores the alarms after a restart', () => {
    const restorer = parts.find(({ $ }) => $['android:name'] === '.RestoreReceiver')
    const actions = restorer['intent-filter'][0].action.map(({ $ }) => $['android:name'])

    assert.ok(actions.includes('android.intent.action.LOCKED_BOOT_COMPLETED'))
  })
})

describe('the Android project', () => {
  let main
  before(() => {
    main = path.join(prebuild('android'), 'android/app/src/main')
  })

  for (const name of [
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
    'FOREGROUND_SERVICE_SYSTEM_EXEMPTED',
    'RECEIVE_BOOT_COMPLETED',
  ]) {
    test(`asks for ${name}`, () => {
      assert.ok(read(main, 'AndroidManifest.xml').includes(`"android.permission.${name}"/>`))
    })
  }

  test('loads React Native only after the first unlock', () => {
    assert.match(
      read(main, 'java/app/rimlight/MainApplication.kt'),
      /FirstUnlock\.whenDone\(this\) \{ startApp\(\) \}.*fun startApp\(\).*loadReactNative\(this\)/s
    )
  })

  test('holds the alarm sound', () => {
    assert.ok(existsSync(path.join(main, 'res/raw/alarm.wav')))
  })

  test('gives notifications their icon', () => {
    assert.match(read(main, 'AndroidManifest.xml'), /@drawable\/notification_icon/)
  })
})

describe('the iOS project', () => {
  let ios
  before(() => {
    ios = path.join(prebuild('ios'), 'ios')
  })

  test('says why it asks for alarms', () => {
    assert.match(read(ios, 'Rimlight/Info.plist'), /NSAlarmKitUsageDescription/)
  })

  test('may send time-sensitive notifications', () => {
    assert.match(read(ios, 'Rimlight/Rimlight.entitlements'), /usernotifications\.time-sensitive/)
  })

  test('bundles the alarm sound', () => {
    assert.match(read(ios, 'Rimlight.xcodeproj/project.pbxproj'), /alarm\.wav in Resources/)
  })
})

test('the alarm sound is under the 30 seconds that iOS will play', () => {
  const wav = readFileSync(path.join(ROOT, 'assets/alarm.wav'))
  const bytesPerSecond = wav.readUInt32LE(28)

  assert.ok(wav.length / bytesPerSecond < 30)
})
