// npm run screenshots -- [subject…] [--scene words] [--phones large-en,small-fr]
// Plays the walks and writes their pictures to screenshots/<phone>/.

import { parseArgs } from 'node:util'

import { VIEWPORTS } from './support/phone.mjs'
import { loadScenes, openStage } from './support/stage.mjs'

const { values, positionals: subjects } = parseArgs({
  allowPositionals: true,
  options: {
    scene: { type: 'string', default: '' },
    phones: { type: 'string', default: 'large-en,small-fr' },
  },
})

const scenes = (await loadScenes()).filter(
  ({ subject, name }) =>
    (subjects.length === 0 || subjects.includes(subject)) && name.includes(values.scene)
)
const stage = await openStage()

for (const phone of values.phones.split(',')) {
  const [size, language] = phone.split('-')
  for (const scene of scenes) {
    const shotPath = (name) => `screenshots/${phone}/${scene.subject}-${name}.png`
    const errors = await stage
      .play(scene, { viewport: VIEWPORTS[size], language, shotPath })
      .catch((error) => [error.message])

    console.log([`${phone} ${scene.subject}: ${scene.name}`, ...errors].join('\n  '))
    if (errors.length > 0) process.exitCode = 1
  }
}
await stage.close()
