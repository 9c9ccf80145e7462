import { create } from 'zustand'

/** The last error that kept something from being saved, most likely a full disk. */
export const useSaveFailures = create(() => ({ error: null }))

export function reportSaveFailure(error) {
  useSaveFailures.setState({ error })
}
