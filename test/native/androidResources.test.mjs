// Reading the modules parses every XML file, so one that is not well formed fails all of these.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { readAndroidModule } from './support/androidModule.mjs'
import { elementsIn, VALUES_FOLDERS } from './support/androidXml.mjs'
import { colors, gradients } from '../../components/theme.js'

// Those that RemoteViews can inflate on Android 8, of the kinds that we have a use for.
const REMOTE_TAGS = [
  'Chronometer',
  'FrameLayout',
  'ImageView',
  'LinearLayout',
  'TextView',
  'include',
]
const ACTIVITY_LAYOUTS = ['glance_answer', 'glance_pick_place', 'glance_place_choice']

const phone = await readAndroidModule('modules/glance-android/android')
const watch = await readAndroidModule('targets/wear')

const missingFrom = (set, names) => [...names].filter((name) => !set.has(name))

function valuesIn({ resources }, valuesFolder) {
  return resources
    .filter(({ folder }) => folder === valuesFolder)
    .flatMap(({ root }) => root.children)
}

function translatedNames(module, language) {
  return valuesIn(module, VALUES_FOLDERS[language])
    .filter(
      ({ tag, attributes }) => tag.startsWith('string') && attributes.translatable !== 'false'
    )
    .map(({ attributes }) => attributes.name)
}

for (const [name, module] of Object.entries({ phone, watch })) {
  test(`every resource that the ${name} uses exists`, () => {
    assert.deepEqual(missingFrom(module.defined, module.used), [])
  })

  for (const language of ['fr', 'es']) {
    test(`the ${name} has every string in ${language}`, () => {
      assert.deepEqual(translatedNames(module, language), translatedNames(module, 'en'))
    })
  }

  test(`no string of the ${name}’s has a character that Android would misread`, () => {
    const values = Object.values(VALUES_FOLDERS).flatMap((folder) => valuesIn(module, folder))
    const strings = values.filter(({ tag }) => tag.startsWith('string')).flatMap(elementsIn)
    const misread = strings.filter(({ text = '' }) => /^[@?]|(?<!\\)['"]|%/.test(text))

    assert.deepEqual(misread, [])
  })
}

for (const [language, folder] of Object.entries(VALUES_FOLDERS)) {
  const { default: screen } = await import(`../../localization/${language}/widgets.js`)
  const textOf = (name) =>
    valuesIn(phone, folder).find(({ attributes }) => attributes.name === name).text

  test(`the widget picker and the app give the widgets the same names in ${language}`, () => {
    assert.deepEqual(screen.names, {
      nextLight: textOf('glance_next_light'),
      sky: textOf('glance_sky'),
      sunTracker: textOf('glance_sun_tracker'),
    })
  })

  test(`the app calls the listening shortcut by its label in ${language}`, () => {
    assert.ok(screen.ask.note.android.includes(textOf('glance_shortcut_ask')))
  })
}

test('no resource is unused', () => {
  const used = new Set([...phone.used, ...watch.used, 'xml/glance_shortcuts'])

  assert.deepEqual(missingFrom(used, [...phone.defined, ...watch.defined]), [])
})

test('widgets and notifications use only views that RemoteViews can inflate', () => {
  const layouts = phone.resources.filter(
    ({ folder, defines }) =>
      folder === 'layout' && !ACTIVITY_LAYOUTS.some((name) => defines.includes(`layout/${name}`))
  )
  const tags = new Set(layouts.flatMap(({ root }) => elementsIn(root)).map(({ tag }) => tag))

  assert.deepEqual([...tags].sort(), REMOTE_TAGS)
})

test('every colour is the theme’s', () => {
  const theme = { ...colors, ...gradients }
  const themeColor = (name) =>
    name
      .split('_')
      .slice(1)
      .reduce((group, key) => group[key], theme)
  const native = valuesIn(phone, 'values').filter(({ tag }) => tag === 'color')

  assert.deepEqual(
    native.map(({ text }) => text),
    native.map(({ attributes }) => themeColor(attributes.name))
  )
})
