import { monthOf } from './months.js'

export const GRID_COLUMNS = 3

/** A Map from each key to its entries, all in the order that they came in. */
export function groupBy(entries, keyOf) {
  const groups = new Map()
  for (const entry of entries) {
    const key = keyOf(entry)
    if (!groups.has(key)) groups.set(key, [])
    groups.get(key).push(entry)
  }
  return groups
}

export const byDate = (entries) => groupBy(entries, ({ date }) => date)

export const byMonth = (entries) => groupBy(entries, ({ date }) => monthOf(date))

function rowsOf(entries) {
  return Array.from({ length: Math.ceil(entries.length / GRID_COLUMNS) }, (_, row) =>
    entries.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS)
  )
}

/**
 * The grid from top to bottom: a 'month' heading, then that month's rows of 'photos'. The newest
 * photo of all is the 'cover', and has a row to itself.
 */
export function gridRows(entries) {
  const months = [...byMonth(entries)].sort(([a], [b]) => (a < b ? 1 : -1))

  return months.flatMap(([month, inMonth], index) => {
    const covers = inMonth.slice(0, index === 0 ? 1 : 0)
    const rows = rowsOf(inMonth.slice(covers.length))
    return [
      { key: month, kind: 'month', month, count: inMonth.length },
      ...covers.map((entry) => ({ key: entry.id, kind: 'cover', entry })),
      ...rows.map((row) => ({ key: row[0].id, kind: 'photos', entries: row })),
    ]
  })
}
