import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef } from 'react'

import useConfirmDiscard from './useConfirmDiscard'

/** Asks before a screen with unsaved changes is left. Gives a `leave` that goes back without asking. */
export default function useLeaveGuard(hasChanges) {
  const navigation = useNavigation()
  const confirmDiscard = useConfirmDiscard()
  const isDone = useRef(false)

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDone.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return function leave() {
    isDone.current = true
    navigation.goBack()
  }
}
