import { useEffect, useState } from 'react'

import useLocate from './useLocate'
import useServices from './useServices'
import { locateHere } from '../jobs/places'

/**
 * Renews the phone's position for a screen about where it stands. `status` is 'locating', 'ok',
 * 'denied' or 'unavailable', and `retry` is "Use my location".
 */
export default function useFreshFix() {
  const services = useServices()
  const { locate } = useLocate()
  const [status, setStatus] = useState('locating')

  useEffect(() => {
    if (status === 'locating') locateHere(services).then(setStatus)
  }, [services, status])

  async function retry() {
    await locate()
    setStatus('locating')
  }

  return { status, retry }
}
