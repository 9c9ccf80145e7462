// npm run sound
// Writes assets/alarm.wav: a rising figure of bell notes that grows louder each time round.

import { writeFileSync } from 'node:fs'

// Enough for the highest overtone, and it keeps the file small.
const SAMPLES_PER_S = 11025
// iOS plays its default sound in place of one that lasts 30 seconds or more.
const FIGURES = 8
const FIGURE_S = 3.5
const NOTE_GAP_S = 0.28
// A pentatonic run up from E5.
const NOTES_HZ = [659.26, 783.99, 880, 1046.5, 1318.51, 1046.5, 1318.51]
// The strength of the fundamental and of each overtone.
const HARMONICS = [1, 0.35, 0.12]
const ATTACK_S = 0.004
const DECAY_PER_S = 3.5
const FIRST_LOUDNESS = 0.4
// A little under the largest 16-bit sample.
const PEAK = 31000

function bell(hz, seconds) {
  if (seconds < 0) return 0

  let level = 0
  HARMONICS.forEach((strength, index) => {
    const order = index + 1
    const fade = Math.exp(-DECAY_PER_S * order * seconds)
    level += strength * fade * Math.sin(2 * Math.PI * hz * order * seconds)
  })
  return level * Math.min(seconds / ATTACK_S, 1)
}

function levelAt(seconds) {
  const grown = Math.min(seconds / ((FIGURES * FIGURE_S) / 2), 1)
  const notes = NOTES_HZ.map((hz, index) => bell(hz, (seconds % FIGURE_S) - index * NOTE_GAP_S))
  return (FIRST_LOUDNESS + (1 - FIRST_LOUDNESS) * grown) * notes.reduce((sum, note) => sum + note)
}

function chunk(name, ...parts) {
  const content = Buffer.concat(parts)
  const size = Buffer.alloc(4)
  size.writeUInt32LE(content.length)
  return Buffer.concat([Buffer.from(name), size, content])
}

function wavOf(levels) {
  const format = Buffer.alloc(16)
  format.writeUInt16LE(1, 0) // PCM
  format.writeUInt16LE(1, 2) // channels
  format.writeUInt32LE(SAMPLES_PER_S, 4)
  format.writeUInt32LE(SAMPLES_PER_S * 2, 8) // bytes a second
  format.writeUInt16LE(2, 12) // bytes a sample
  format.writeUInt16LE(16, 14) // bits a sample

  const loudest = levels.reduce((most, level) => Math.max(most, Math.abs(level)))
  const samples = Buffer.alloc(levels.length * 2)
  levels.forEach((level, index) => {
    samples.writeInt16LE(Math.round((level / loudest) * PEAK), index * 2)
  })
  return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', format), chunk('data', samples))
}

const length = FIGURES * FIGURE_S * SAMPLES_PER_S
const levels = Array.from({ length }, (_, index) => levelAt(index / SAMPLES_PER_S))
writeFileSync(new URL('../assets/alarm.wav', import.meta.url), wavOf(levels))
