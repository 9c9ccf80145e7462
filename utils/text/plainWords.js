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
