/**
 * Wraps a job so that its runs never overlap. All the calls that come during a run share one more
 * run after it, which sees whatever they changed.
 */
export default function oneAtATime(job) {
  let latest = Promise.resolve()
  let waiting = null

  return function run(services) {
    function start() {
      waiting = null
      return job(services)
    }
    waiting ??= latest.then(start, start)
    latest = waiting
    return waiting
  }
}
