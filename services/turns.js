import { AppState } from 'react-native'

// Half a frame. After this much work, taps and drawing get a turn.
const SLICE_MS = 8

let sliceStart = 0

function nextTurn() {
  return new Promise((resolve) => {
    // Android stops timers when the app is left, and the work should still finish.
    const subscription = AppState.addEventListener('change', resume)
    function resume() {
      subscription.remove()
      resolve()
    }
    setTimeout(resume)
  })
}

export const turns = {
  /** Long work awaits this between its steps, so that it never holds up a tap. */
  async giveWay() {
    if (AppState.currentState !== 'active' || Date.now() - sliceStart < SLICE_MS) return
    await nextTurn()
    sliceStart = Date.now()
  },
}
