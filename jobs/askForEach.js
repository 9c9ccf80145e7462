import pMap from 'p-map'

// Phones open about this many connections to one host. More requests would time out in the queue.
const REQUESTS_AT_ONCE = 4

/**
 * Asks the backend about each place. Being offline is ordinary, so this never rejects: it gives the
 * `answered` as `{ place, answer }`, and the places that `failed`.
 */
export default async function askForEach(places, ask) {
  const answered = []
  const failed = []

  async function askFor(place) {
    try {
      answered.push({ place, answer: await ask(place) })
    } catch {
      failed.push(place)
    }
  }

  await pMap(places, askFor, { concurrency: REQUESTS_AT_ONCE })
  return { answered, failed }
}
