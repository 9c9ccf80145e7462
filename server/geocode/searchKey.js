import { plainWords } from '@rimlight/utils/text/plainWords.js'

const FULL_WORDS = new Map([
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['sankt', 'saint'],
  ['st', 'saint'],
  ['ste', 'sainte'],
])

/** What a name is filed and looked up under. A last "st" stays, as it may grow into Stockholm. */
export function searchKey(name) {
  return plainWords(name)
    .map((word, index, words) => (index < words.length - 1 && FULL_WORDS.get(word)) || word)
    .join(' ')
}
