import { execFileSync } from 'node:child_process'

import en from '../../../localization/en'
import es from '../../../localization/es'
import fr from '../../../localization/fr'

/** Each key with the slots that its text has: `{ 'sun.from': ['{{time}}'] }`. */
function slotsByKey(tree, prefix = '') {
  const parts = Object.entries(tree).map(([key, value]) =>
    typeof value === 'string'
      ? { [prefix + key]: [...new Set(value.match(/\{+(?!count)\w+\}+/g))].sort() }
      : slotsByKey(value, `${prefix}${key}.`)
  )
  return Object.assign({}, ...parts)
}

test.each([
  ['French', fr],
  ['Spanish', es],
])('%s has every English text, with the same slots', (_, translations) => {
  expect(slotsByKey(translations)).toEqual(slotsByKey(en))
})

test('every key that the code spells out has a text', () => {
  const folders = ['components', 'hooks', 'jobs', 'navigation', 'screens', 'services', 'utils']
  const calls = execFileSync('grep', ['-rhoE', "\\bt\\('[A-Za-z0-9.]+'", ...folders]).toString()
  const known = slotsByKey(en)
  const used = [...calls.matchAll(/'(.+)'/g)].map(([, key]) => key)

  expect(used.filter((key) => !known[key] && !known[`${key}_other`])).toEqual([])
})
