import { readFileSync } from 'node:fs'
import path from 'node:path'

import plugins from 'expo/config-plugins.js'

import { ROOT } from './tools.mjs'

export const PHONE_RES = 'modules/glance-android/android/src/main/res'
export const VALUES_FOLDERS = { en: 'values', fr: 'values-fr', es: 'values-es' }

function elementOf(tag, parsed) {
  const {
    $: attributes = {},
    _: text,
    ...rest
  } = typeof parsed === 'string' ? { _: parsed } : parsed
  const children = Object.entries(rest).flatMap(([name, each]) =>
    each.map((child) => elementOf(name, child))
  )
  return { tag, attributes, text, children }
}

/** A file's root as `{ tag, attributes, text, children }`. Rejects if it is not well formed. */
export async function readXml(file) {
  const parsed = await plugins.XML.parseXMLAsync(readFileSync(path.resolve(ROOT, file), 'utf8'))
  return elementOf(...Object.entries(parsed)[0])
}

/** An element and everything inside it. */
export function elementsIn(element) {
  return [element, ...element.children.flatMap(elementsIn)]
}
