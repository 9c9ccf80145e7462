import { useEffect, useState } from 'react'

import useIsForeground from './useIsForeground'
import useServices from './useServices'

async function readAccess({ camera, motion }) {
  if (!(await motion.isAvailable())) return 'noSensors'
  if (!(await camera.isAllowed())) return 'noCamera'
  return (await motion.isAllowed()) ? 'ok' : 'noMotion'
}

async function askIfNeeded(services, onAsking) {
  const access = await readAccess(services)
  if (access === 'ok' || access === 'noSensors') return

  onAsking()
  // Both, whatever the first answer: Settings lists a permission only once it has been asked for.
  await services.camera.requestPermission()
  await services.motion.requestPermission()
}

/**
 * 'checking', 'asking', 'ok', 'noCamera', 'noMotion' or 'noSensors'. It asks once, and on a return
 * to the app only looks again: on Android the question itself sends the app away and back.
 */
export default function useSunPathAccess() {
  const services = useServices()
  const isForeground = useIsForeground()
  const [hasAsked, setHasAsked] = useState(false)
  const [access, setAccess] = useState('checking')

  useEffect(() => {
    askIfNeeded(services, () => setAccess('asking')).finally(() => setHasAsked(true))
  }, [services])

  useEffect(() => {
    if (hasAsked && isForeground) readAccess(services).then(setAccess)
  }, [hasAsked, isForeground, services])

  return access
}
