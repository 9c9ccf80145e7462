// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'

import { createInstance } from 'i18next'

import en from './en/index.js'
import es from './es/index.js'
import fr from './fr/index.js'
import { createFormat } from '../utils/text/format.js'

export const LANGUAGES = { en: 'English', fr: 'Français', es: 'Español' }

const i18n = createInstance()

i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr }, es: { translation: es } },
  lng: 'en',
  fallbackLng: 'en',
  // Nothing here ends up in HTML.
  interpolation: { escapeValue: false },
})

// With one of these, which text a key gives depends on more than the key.
const CHOOSING_OPTIONS = ['count', 'context', 'defaultValue', 'returnObjects']

// The glance fills the same few texts thousands of times, and looking one up is the slow part.
function translatorFor(language) {
  const translate = i18n.getFixedT(language)
  const texts = {}

  return (key, slots = {}) => {
    if (CHOOSING_OPTIONS.some((option) => option in slots)) return translate(key, slots)
    texts[key] ??= translate(key, { skipInterpolation: true })
    return texts[key].replace(/\{\{(\w+)\}\}/g, (_, name) => slots[name] ?? '')
  }
}

const formats = new Map()

/** The same preferences give the same object, so a format can be a dependency of a memo. */
export function formatFor({ language, clock24, units }) {
  const key = `${language} ${clock24} ${units}`
  if (!formats.has(key)) {
    formats.set(key, createFormat({ t: translatorFor(language), language, clock24, units }))
  }
  return formats.get(key)
}

export default i18n
