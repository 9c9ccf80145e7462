import AsyncStorage from '@react-native-async-storage/async-storage'

import { createJournal } from '../utils/journal/createJournal'

/** This phone's journal. It loads after the other stores, so that Today never waits for it. */
export const journal = createJournal(AsyncStorage)
