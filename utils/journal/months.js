// A month is named by its first day, 'YYYY-MM-01'.

export const monthOf = (date) => `${date.slice(0, 7)}-01`

export function addMonths(month, count) {
  const first = new Date(month)
  first.setUTCMonth(first.getUTCMonth() + count)
  return first.toISOString().slice(0, 10)
}
