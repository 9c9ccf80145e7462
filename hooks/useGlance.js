import { useEffect, useState } from 'react'

import useServices from './useServices'
import { useGlanceUpdates } from '../stores/glance'
import { openGlance } from '../utils/glance/read'

/** The glance for its default place, read back from the files that the widgets read. Null at first. */
export default function useGlance() {
  const { glance } = useServices()
  const updates = useGlanceUpdates(({ count }) => count)
  const [opened, setOpened] = useState(null)

  useEffect(() => {
    openGlance(glance.read).then(setOpened)
  }, [glance, updates])

  return opened
}
