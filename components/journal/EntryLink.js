import { useNavigation } from '@react-navigation/native'

import useFormat from '../../hooks/useFormat'
import useSyncState from '../../hooks/useSyncState'
import { ratingText, takenTimeText } from '../../utils/journal/entryText'
import { placeName } from '../../utils/places/place'
import Touchable from '../Touchable'
import SyncBadge from './SyncBadge'

/** Opens an entry, and shows its sync state in a corner. */
export default function EntryLink({ entry, className, children }) {
  const format = useFormat()
  const navigation = useNavigation()
  const syncState = useSyncState(entry)
  const spoken = [
    placeName(entry.place),
    format.date(entry.date, 'dayMonthYear'),
    takenTimeText(entry, format),
    ratingText(entry.rating, format),
    syncState && format.t(`journal.sync.${syncState}`),
  ]

  return (
    <Touchable
      className={`overflow-hidden ${className}`}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Entry', { entryId: entry.id })}
    >
      {children}
      {syncState && <SyncBadge syncState={syncState} />}
    </Touchable>
  )
}
