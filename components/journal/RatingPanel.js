import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useSyncState from '../../hooks/useSyncState'
import Panel from '../Panel'
import Tag from '../Tag'
import Text from '../Text'
import Stars from './Stars'
import { SYNC_LOOKS } from './syncLooks'
import SyncNotice from './SyncNotice'

/** What the user said of a photo, and whether it has reached their other phones. */
export default function RatingPanel({ entry }) {
  const { t } = useTranslation()
  const syncState = useSyncState(entry)

  return (
    <>
      {syncState === 'failed' && <SyncNotice entry={entry} />}
      <Panel className='gap-2.5 p-4'>
        <View className='flex-row flex-wrap items-center justify-between gap-2'>
          <Stars rating={entry.rating} size={20} />
          {syncState && <Tag {...SYNC_LOOKS[syncState]} label={t(`journal.sync.${syncState}`)} />}
        </View>
        {Boolean(entry.note) && <Text selectable>{entry.note}</Text>}
      </Panel>
    </>
  )
}
