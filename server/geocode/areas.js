import { plainWords } from '@rimlight/utils/text/plainWords.js'

const APP_LANGUAGES = ['en', 'fr', 'es']

// Everyday names that are neither a country's official short name nor its initials.
const NICKNAMES = {
  CZ: 'Czech Republic',
  GB: 'Great Britain',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, United States of America',
}

function countryNames(country) {
  const ownLanguage = new Intl.Locale('und', { region: country }).maximize().language
  return [...APP_LANGUAGES, ownLanguage].map((language) =>
    new Intl.DisplayNames(language, { type: 'region' }).of(country)
  )
}

function wordsAndInitials(name) {
  const words = plainWords(name)
  return [...words, words.map((word) => word[0]).join('')]
}

/** The area with a code such as 'US.TX', and the words for it: "texas", "tx", "usa" and so on. */
export function areaOf(code, regionNames) {
  const country = code.split('.')[0] || null
  const region = regionNames.get(code) ?? null
  const names = [region, NICKNAMES[country], ...(country ? countryNames(country) : [])]
  const terms = [...plainWords(code), ...names.filter(Boolean).flatMap(wordsAndInitials)]
  return { code, region, country, terms }
}
