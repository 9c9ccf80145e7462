import { useEffect, useState } from 'react'

import useServices from './useServices'

/** The backend's data credits. `status` is 'loading', 'done' or 'failed'. */
export default function useCredits() {
  const { api } = useServices()
  const [{ status, credits }, setResult] = useState({ status: 'loading', credits: [] })

  useEffect(() => {
    if (status !== 'loading') return
    api.credits().then(
      (loaded) => setResult({ status: 'done', credits: loaded }),
      () => setResult({ status: 'failed', credits: [] })
    )
  }, [api, status])

  return { status, credits, retry: () => setResult({ status: 'loading', credits: [] }) }
}
