// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
}

const FULL_WORDS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['sankt', 'saint'],
  ['st', 'saint'],
  ['ste', 'sainte'],
])

const ACCENTS_AND_APOSTROPHES = /[\p{Diacritic}'‘’]/gu
const WORDS = /[\p{Letter}\p{Mark}\p{Number}]+/gu

/** Lower case, with no accents or punctuation. */
export function plainWords(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
  return plain.match(WORDS) ?? []
}

/** What a name is filed and looked up under. A last "st" stays, as it may grow into Stockholm. */
export function searchKey(name) {
  return plainWords(name)
    .map((word, index, words) => (index < words.length - 1 && FULL_WORDS.get(word)) || word)
    .join(' ')
}
