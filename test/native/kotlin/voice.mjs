import assert from 'node:assert/strict'
import { test } from 'node:test'

import { callEach, writtenGlance } from './runner.mjs'
import en from '../../../localization/en/widgets.js'
import es from '../../../localization/es/widgets.js'
import fr from '../../../localization/fr/widgets.js'
import { asHere, asSpot, INNSBRUCK, LISBON } from '../../fixtures/places.js'
import { PHONE_RES, readXml, VALUES_FOLDERS } from '../support/androidXml.mjs'

const SPOTS = ['Cabo da Roca', 'Cabo Espichel', 'Sunset Point', 'Étretat', 'Étretat Nord', '★']

const SENTENCES = {
  en: {
    'What time does the sun set?': 'sunset',
    'When does the sun come up': 'sunrise',
    'When’s golden hour': 'goldenHour',
    'How long is it till sunset': 'untilSunset',
    'How long before the golden hour starts': 'untilGoldenHour',
    'How’s the sky at sunset': 'skyTonight',
    'What will the sky be like in the morning': 'skyMorning',
    'Which Spot has the best sky tonight': 'bestSpot',
    'Start the golden hour countdown': 'countdown',
    'Count down to golden hour': 'countdown',
  },
  fr: {
    'Le soleil se couche à quelle heure ?': 'sunset',
    'Quand le soleil se lève-t-il': 'sunrise',
    "À quelle heure est l'heure dorée": 'goldenHour',
    'Dans combien de temps le soleil se couche': 'untilSunset',
    'Comment sera le ciel au lever du soleil': 'skyMorning',
    'Lance le compte à rebours de l’heure dorée': 'countdown',
  },
  es: {
    '¿Cuándo es el atardecer?': 'sunset',
    'A qué hora amanece': 'sunrise',
    'Cuánto falta para que se ponga el sol': 'untilSunset',
    'Cómo estará el cielo mañana por la mañana': 'skyMorning',
    'Inicia la cuenta atrás de la hora dorada': 'countdown',
  },
}

const { folder } = await writtenGlance([
  asHere(INNSBRUCK),
  ...SPOTS.map((name) => asSpot(LISBON, { id: name, name })),
])

async function vocabularyOf(language) {
  const { children } = await readXml(`${PHONE_RES}/${VALUES_FOLDERS[language]}/phrases.xml`)
  const arrays = children.map(({ attributes, children: items }) => [
    attributes.name
      .replace(/^glance_(say_)?/, '')
      .replace(/_(.)/g, (_, first) => first.toUpperCase()),
    items.map(({ text }) => text),
  ])
  const { placeWords, fillers, queryPatterns, ...phrases } = Object.fromEntries(arrays)
  return { phrases, placeWords, fillers }
}

async function understandEach(sentences, language) {
  const vocabulary = JSON.stringify(await vocabularyOf(language))
  return callEach(
    'understand',
    sentences.map((said) => [folder, vocabulary, said])
  )
}

const understand = async (said, language = 'en') => (await understandEach([said], language))[0]

/** `pairs` are of a sentence and the question that it asks. */
async function assertAsked(pairs, language, placeId = null) {
  const sentences = pairs.map(([said]) => said)
  const requests = await understandEach(sentences, language)
  assert.deepEqual(
    requests.map((request, index) => [sentences[index], request]),
    pairs.map(([said, question]) => [said, { question, placeId }])
  )
}

for (const [language, { phrases }] of Object.entries({ en, fr, es })) {
  const suggested = Object.entries(phrases.android).map(([question, said]) => [said, question])

  test(`understands each phrase that the app suggests in ${language}`, async () => {
    await assertAsked(suggested, language)
  })

  test(`understands each of them for a Spot in ${language}`, async () => {
    const [at] = (await vocabularyOf(language)).placeWords
    const forSpot = suggested.map(([said, question]) => [`${said} ${at} Cabo da Roca`, question])

    await assertAsked(forSpot, language, 'Cabo da Roca')
  })

  test(`understands questions in people’s own words in ${language}`, async () => {
    await assertAsked(Object.entries(SENTENCES[language]), language)
  })

  test(`takes each synonym that Assistant is given for its own question in ${language}`, async () => {
    const synonyms = Object.entries((await vocabularyOf(language)).phrases)

    await assertAsked(
      synonyms.flatMap(([question, ways]) => ways.map((said) => [said, question])),
      language
    )
  })
}

test('takes the key that a shortcut sends, in any language', async () => {
  await assertAsked([['untilGoldenHour', 'untilGoldenHour']], 'fr')
})

test('understands what is left of a question after Assistant’s pattern', async () => {
  await assertAsked(
    [
      ['long until sunset', 'untilSunset'],
      ['Spot is best tonight', 'bestSpot'],
    ],
    'en'
  )
})

test('finds a Spot whatever its case and accents', async () => {
  assert.equal((await understand('coucher du soleil a ETRETAT', 'fr')).placeId, 'Étretat')
})

test('prefers the longer of two names that were both said', async () => {
  assert.equal((await understand('sunset at Étretat Nord')).placeId, 'Étretat Nord')
})

test('does not take a Spot’s name for the question', async () => {
  await assertAsked([['Sunset Point sunrise', 'sunrise']], 'en', 'Sunset Point')
})

test('finds a Spot in the middle of a question', async () => {
  const said = 'How is the sky at Cabo Espichel tomorrow morning'

  await assertAsked([[said, 'skyMorning']], 'en', 'Cabo Espichel')
})

test('finds a Spot by a part of its name', async () => {
  assert.equal((await understand('sunset at Roca')).placeId, 'Cabo da Roca')
})

test('does not guess between two Spots', async () => {
  assert.equal(await understand('sunset at Cabo'), 'UnknownPlace')
})

test('does not answer for Here when another place was named', async () => {
  assert.equal(await understand('When is sunset in Tokyo'), 'UnknownPlace')
})

test('knows Here by the name of its town', async () => {
  assert.equal((await understand('When is sunset in Innsbruck')).placeId, 'here')
})

test('does not guess at a question that it has no answer for', async () => {
  assert.equal(await understand('Will it rain at Cabo da Roca'), 'UnknownQuestion')
})
