// Reads an Android module's sources as the build tools would, as far as that can be done by name.

import { readFileSync } from 'node:fs'
import path from 'node:path'

import { elementsIn, readXml } from './androidXml.mjs'
import { projectFiles, ROOT } from './tools.mjs'

const read = (file) => readFileSync(path.join(ROOT, file), 'utf8')

export const kotlinSources = (folder) => projectFiles(`${folder}/*.kt`).map(read)

/** The first group of each match. */
export const captured = (text, pattern) => [...text.matchAll(pattern)].map(([, first]) => first)

/** The `type/name` of each match, for a pattern that captures the two. */
const namesIn = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`)

async function readResource(file) {
  const folder = path.basename(path.dirname(file))
  const root = await readXml(file)
  const text = read(file)
  const names = folder.startsWith('values')
    ? root.children.map(({ tag, attributes }) => `${tag.replace('string-', '')}/${attributes.name}`)
    : [`${folder.split('-')[0]}/${path.basename(file, '.xml')}`]
  return { folder, root, text, defines: [...names, ...namesIn(text, /@\+(id)\/(\w+)/g)] }
}

function publicClassesIn(source) {
  const [, packageName] = source.match(/^package (.+)$/m)
  return [...source.matchAll(/^class (\w+)/gm)].map(([, name]) => `${packageName}.${name}`)
}

export async function readAndroidModule(folder) {
  const gradle = read(`${folder}/build.gradle`)
  const moreRes = [...gradle.matchAll(/res\.srcDir '(.+)'/g)].map(([, to]) => path.join(folder, to))
  const resourceFiles = projectFiles(
    ...[`${folder}/src/main/res`, ...moreRes].map((res) => `${res}/*.xml`)
  )
  const resources = await Promise.all(resourceFiles.map(readResource))
  const sources = kotlinSources(folder)
  const manifestFile = `${folder}/src/main/AndroidManifest.xml`
  const xmlTexts = [read(manifestFile), ...resources.map(({ text }) => text)]

  return {
    namespace: gradle.match(/namespace\W+([\w.]+)/)[1],
    manifest: elementsIn(await readXml(manifestFile)),
    classes: sources.flatMap(publicClassesIn),
    sources,
    resources,
    defined: new Set(resources.flatMap(({ defines }) => defines)),
    used: new Set([
      ...sources.flatMap((source) => namesIn(source, /(?<!android\.)\bR\.(\w+)\.(\w+)/g)),
      ...xmlTexts.flatMap((text) => namesIn(text, /@\+?(\w+)\/([\w.]+)/g)),
    ]),
  }
}
