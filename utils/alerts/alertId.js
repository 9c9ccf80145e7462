// An id tells whose alert it is, for which date and when it fires. The system's own list is then
// enough to tell what it holds.

/** `owner` is a rule's id or the name of a notice. */
export function alertId(owner, { date, at }) {
  return `${owner}/${date}/${at}`
}

export function readAlertId(id) {
  const [owner, date, at] = id.split('/')
  return { owner, date, at: Number(at) }
}
