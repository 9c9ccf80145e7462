import { useState } from 'react'

import useConfirmDiscard from '../../hooks/useConfirmDiscard'
import Sheet from '../Sheet'

/** A Sheet that asks before it closes on unsaved changes. */
export default function FormSheet({ hasChanges, onClose, ...props }) {
  const confirmDiscard = useConfirmDiscard()
  const [showing, setShowing] = useState(0)

  async function askToClose() {
    if (!hasChanges || (await confirmDiscard())) onClose()
  }

  // A sheet that was dragged away has already gone, so to keep editing is to show it again.
  async function onDismiss() {
    await askToClose()
    setShowing(showing + 1)
  }

  return <Sheet key={showing} onClose={askToClose} onDismiss={onDismiss} {...props} />
}
