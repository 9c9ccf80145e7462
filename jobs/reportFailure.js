/** A job has no screen to fail on. It is logged, and runs again at the next change or resume. */
export default function reportFailure(error) {
  console.warn('A job failed', error)
}
