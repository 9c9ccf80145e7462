import { readFileSync } from 'node:fs'
import path from 'node:path'

import { projectFiles, ROOT } from './tools.mjs'

/** The text of all the project's files that match these git patterns. */
export function projectText(...patterns) {
  return projectFiles(...patterns)
    .map((file) => readFileSync(path.join(ROOT, file), 'utf8'))
    .join('\n')
}

/** Whatever a pattern's one group captures in a text, sorted and without repeats. */
export function captures(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map(([, capture]) => capture))].sort()
}
