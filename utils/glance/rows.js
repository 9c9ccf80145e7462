import { SECOND_MS } from '../time/units.js'

export const toSeconds = (instant) => (instant === null ? null : Math.floor(instant / SECOND_MS))

/**
 * Cuts a stretch of time into rows of whatever `describe(instant)` says. It is asked at the start
 * and at each of `changes`, and a new row begins only where it says something new.
 */
export function rowsOver({ from, until }, changes, describe) {
  const inside = changes.filter((instant) => instant > from && instant < until)
  const starts = []

  for (const instant of [from, ...new Set(inside)].sort((a, b) => a - b)) {
    const content = describe(instant)
    const text = JSON.stringify(content)
    if (text !== starts.at(-1)?.text) starts.push({ instant, content, text })
  }

  return starts.map(({ instant, content }, index) => ({
    from: toSeconds(instant),
    until: toSeconds(starts[index + 1]?.instant ?? until),
    ...content,
  }))
}
