import { useEffect, useState } from 'react'

import useServices from './useServices'
import { placeFromResult } from '../utils/places/place'

// A little over the gap between two keys, so that a quick typist sends one request a word.
const TYPING_PAUSE_MS = 200

const NO_ANSWER = { name: null, status: 'idle', results: [] }

const placeWithKind = (result) => ({ ...placeFromResult(result), kind: result.kind })

/**
 * The backend's places for a `name`, if there is one. `status` is 'idle', 'loading', 'done' or
 * 'failed'. While it is loading, `results` are still those of the name before.
 */
export default function usePlaceSearch(name) {
  const { api } = useServices()
  const [answer, setAnswer] = useState(NO_ANSWER)
  const isLoading = Boolean(name) && answer.name !== name

  if (!name && answer !== NO_ANSWER) setAnswer(NO_ANSWER)

  useEffect(() => {
    if (!isLoading) return undefined

    const request = new AbortController()
    async function ask() {
      const outcome = await api.search(name, request.signal).then(
        (results) => ({ status: 'done', results: results.map(placeWithKind) }),
        () => ({ status: 'failed', results: [] })
      )
      if (!request.signal.aborted) setAnswer({ name, ...outcome })
    }

    const timer = setTimeout(ask, TYPING_PAUSE_MS)
    return () => {
      clearTimeout(timer)
      request.abort()
    }
  }, [api, name, isLoading])

  return {
    status: isLoading ? 'loading' : answer.status,
    results: answer.results,
    retry: () => setAnswer(NO_ANSWER),
  }
}
