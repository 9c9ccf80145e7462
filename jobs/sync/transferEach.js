import pMap from 'p-map'

// Leaves one of the phone's four connections for Today.
const TRANSFERS_AT_ONCE = 3

/**
 * Runs `transfer` for each entry, the newest photos first. After a failure it starts no more, and
 * rejects once those under way have ended, so that nothing is left to overlap the next sync.
 */
export default async function transferEach(entries, transfer) {
  const errors = []

  async function transferUnlessStopped({ id }) {
    if (errors.length === 0) await transfer(id).catch((error) => errors.push(error))
  }

  const newestFirst = [...entries].sort((a, b) => b.takenAt - a.takenAt)
  await pMap(newestFirst, transferUnlessStopped, { concurrency: TRANSFERS_AT_ONCE })
  if (errors.length > 0) throw errors[0]
}
