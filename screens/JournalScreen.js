import { useScrollToTop } from '@react-navigation/native'
import { useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'

import SessionEndedNotice from '../components/account/SessionEndedNotice'
import GridRow from '../components/journal/GridRow'
import NoEntries from '../components/journal/NoEntries'
import Shortcuts from '../components/journal/Shortcuts'
import Notice from '../components/Notice'
import RoundButton from '../components/RoundButton'
import Screen from '../components/Screen'
import useJournal from '../hooks/useJournal'
import usePageProps from '../hooks/usePageProps'
import { gridRows } from '../utils/journal/groups'

// The same as between the photos of a row.
const ROW_GAP_PX = 6
// The default of 21 screens would hold some 400 decoded thumbnails in memory.
const SCREENS_DRAWN = 7

const renderRow = ({ item }) => <GridRow row={item} />

export default function JournalScreen({ navigation }) {
  const { t } = useTranslation()
  const { entries, status, unreadableCount } = useJournal()
  const { contentContainerStyle } = usePageProps()
  const rows = useMemo(() => gridRows(entries), [entries])
  const list = useRef(null)
  useScrollToTop(list)

  const addButton = (
    <RoundButton
      icon='add'
      label={t('journal.add')}
      onPress={() => navigation.navigate('EntryEditor')}
    />
  )

  return (
    <Screen title={t('tabs.journal')} actions={entries.length > 0 && addButton}>
      <FlatList
        ref={list}
        data={rows}
        renderItem={renderRow}
        windowSize={SCREENS_DRAWN}
        contentContainerStyle={[contentContainerStyle, { gap: ROW_GAP_PX }]}
        ListHeaderComponent={
          <View className='gap-2.5'>
            <Shortcuts />
            <SessionEndedNotice />
            {unreadableCount > 0 && (
              <Notice message={t('journal.unreadable', { count: unreadableCount })} />
            )}
          </View>
        }
        ListEmptyComponent={
          <NoEntries
            status={status}
            icon='camera'
            title={t('journal.empty.title')}
            message={t('journal.empty.message')}
          />
        }
      />
    </Screen>
  )
}
