import assert from 'node:assert/strict'
import { describe, test } from 'node:test'

import { captures, projectText } from './support/sourceText.mjs'
import { ENGLISH, FRENCH, SPANISH } from '../fixtures/formats.js'

const MOST_SHORTCUTS = 10
const APP_NAME = '${applicationName}'
const PLACE = '${place}'

// The places where Swift looks a literal up in the string catalogue.
const LOOKUPS = [
  'String\\(localized: ',
  'LocalizedStringResource = ',
  '(?:title|shortTitle|name): ',
  '(?:Text|\\.configurationDisplayName|\\.displayName|\\.description)\\(',
]
const LOCALISED_LITERAL = new RegExp(`(?:${LOOKUPS.join('|')})"([^"\\\\]+)"`, 'g')

const catalogue = (file) => JSON.parse(projectText(file)).strings
const strings = Object.entries(catalogue('targets/common/Localizable.xcstrings')).filter(
  ([, entry]) => entry.shouldTranslate !== false
)
const phraseSets = catalogue('targets/app/AppShortcuts.xcstrings')

// Each shortcut's intent, and its phrases with their slots spelled as the catalogue spells them.
const shortcuts = [
  ...projectText('targets/app/RimlightShortcuts.swift')
    .replaceAll('\\(.applicationName)', APP_NAME)
    .replaceAll('\\(\\.$place)', PLACE)
    .matchAll(/intent: (\w+)\(\),\s+phrases: \[(.*?),\s+\]/gs),
].map(([, intent, phrases]) => ({ intent, phrases: JSON.parse(`[${phrases}]`) }))

const intents = projectText('targets/app/*.swift', 'targets/phone/*.swift').split(/^struct /m)
const codeOf = ({ intent }) => intents.find((code) => code.startsWith(`${intent}:`))

function phrasesIn(language, shortcut) {
  return phraseSets[shortcut.phrases[0]].localizations[language].stringSet.values
}

function shortcutFor(question) {
  const call = question === 'countdown' ? 'Countdowns.start(' : `answer(.${question},`
  return shortcuts.find((shortcut) => codeOf(shortcut).includes(call))
}

test('the string catalogue holds just the texts that the Swift looks up', () => {
  assert.deepEqual(
    strings.map(([key]) => key).sort(),
    captures(projectText('targets/*.swift'), LOCALISED_LITERAL)
  )
})

test('the phrase catalogue’s English is that of the shortcuts', () => {
  assert.deepEqual(
    shortcuts.map((shortcut) => phrasesIn('en', shortcut)),
    shortcuts.map(({ phrases }) => phrases)
  )
})

test('there are no more shortcuts than Siri allows', () => {
  assert.ok(shortcuts.length <= MOST_SHORTCUTS)
})

for (const { language, t } of [ENGLISH, FRENCH, SPANISH]) {
  const allPhrases = shortcuts.flatMap((shortcut) => phrasesIn(language, shortcut))
  const translationOf = ({ localizations }) => localizations[language]?.stringUnit.value

  describe(`in ${language}`, () => {
    test('no native string is missing', () => {
      assert.deepEqual(
        strings.filter(([, entry]) => !translationOf(entry)),
        []
      )
    })

    test('the widget picker uses the app’s own names for the widgets', () => {
      const translations = strings.map(([, entry]) => translationOf(entry))
      const names = Object.values(t('widgets.names', { returnObjects: true }))

      assert.deepEqual(
        names.filter((name) => !translations.includes(name)),
        []
      )
    })

    test('each phrase that the app teaches runs the shortcut for its question', () => {
      const taught = Object.entries(t('widgets.phrases.ios', { returnObjects: true }))
      const unheard = taught.filter(([question, phrase]) => {
        const heard = phrasesIn(language, shortcutFor(question))
        return !heard.includes(phrase.replace('Rimlight', APP_NAME))
      })

      assert.deepEqual(unheard, [])
    })

    test('every phrase holds the app’s name', () => {
      assert.deepEqual(
        allPhrases.filter((phrase) => !phrase.includes(APP_NAME)),
        []
      )
    })

    test('no phrase stands for two shortcuts', () => {
      assert.deepEqual([...new Set(allPhrases)], allPhrases)
    })

    test('a Spot can be named in just the shortcuts that take a place', () => {
      assert.deepEqual(
        shortcuts.filter((shortcut) => phrasesIn(language, shortcut).join().includes(PLACE)),
        shortcuts.filter((shortcut) => codeOf(shortcut).includes('var place:'))
      )
    })
  })
}
