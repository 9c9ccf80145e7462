import { useState } from 'react'

/**
 * For a call to the account's backend that the user waits on. `attempt(work)` runs it, and `problem`
 * is then the BackendError's reason, 'storage' for any other failure, or null.
 */
export default function useAttempt() {
  const [isBusy, setIsBusy] = useState(false)
  const [problem, setProblem] = useState(null)

  async function attempt(work) {
    if (isBusy) return
    setIsBusy(true)
    setProblem(null)
    try {
      await work()
    } catch (error) {
      setProblem(error.reason ?? 'storage')
    }
    setIsBusy(false)
  }

  return { isBusy, problem, setProblem, attempt }
}
