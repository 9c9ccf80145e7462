import { useEffect, useState } from 'react'

import useServices from './useServices'
import { fetchMissingHorizons } from '../jobs/horizons'
import { useHorizons } from '../stores/horizons'
import { positionKey } from '../utils/places/geometry'

/** Asks for a horizon that the phone lacks. `status` is 'loading', 'failed' or 'noTerrain'. */
export default function useHorizonRequest(place) {
  const services = useServices()
  const isAnswered = useHorizons(({ byKey }) => positionKey(place) in byKey)
  const [isAsking, setIsAsking] = useState(true)

  useEffect(() => {
    if (isAsking) fetchMissingHorizons(services, [place]).then(() => setIsAsking(false))
  }, [isAsking, place, services])

  const unanswered = isAsking ? 'loading' : 'failed'
  return { status: isAnswered ? 'noTerrain' : unanswered, retry: () => setIsAsking(true) }
}
