import { useEffect } from 'react'

import useIsForeground from './useIsForeground'
import useServices from './useServices'
import { refreshInForeground, startWatching } from '../jobs/lifecycle'

/** Keeps the jobs running behind the screens, and refreshes at launch and on every resume. */
export default function useJobs() {
  const services = useServices()
  const isForeground = useIsForeground()

  useEffect(() => startWatching(services), [services])

  useEffect(() => {
    if (isForeground) refreshInForeground(services)
  }, [services, isForeground])
}
