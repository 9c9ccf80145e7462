import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Button from '../components/Button'
import EntryGone from '../components/journal/EntryGone'
import EntryPhoto from '../components/journal/EntryPhoto'
import EntryStepper from '../components/journal/EntryStepper'
import ForecastPanel from '../components/journal/ForecastPanel'
import RatingPanel from '../components/journal/RatingPanel'
import Page from '../components/Page'
import RoundButton from '../components/RoundButton'
import Screen from '../components/Screen'
import useDeleteEntry from '../hooks/useDeleteEntry'
import useFormat from '../hooks/useFormat'
import useJournal from '../hooks/useJournal'

export default function EntryScreen({ navigation, route }) {
  const { entryId } = route.params
  const { t } = useTranslation()
  const format = useFormat()
  const { entries } = useJournal()
  const askToDelete = useDeleteEntry(entryId)

  const index = entries.findIndex(({ id }) => id === entryId)
  const entry = entries[index]
  if (!entry) return <EntryGone />

  const title = `${format.date(entry.date, 'shortDayMonth')} ${entry.date.slice(0, 4)}`
  const shareButton = (
    <RoundButton
      icon='share-outline'
      label={t('journal.entry.share')}
      onPress={() => navigation.navigate('ShareCard', { entryId })}
    />
  )

  return (
    <Screen title={title} exit='back' actions={shareButton}>
      <Page>
        <EntryStepper
          entry={entry}
          older={entries[index + 1]}
          newer={entries[index - 1]}
          onStep={({ id }) => navigation.setParams({ entryId: id })}
        />
        <EntryPhoto entry={entry} />
        <RatingPanel entry={entry} />
        <ForecastPanel entry={entry} />
        <View className='flex-row flex-wrap gap-2.5'>
          <Button
            kind='second'
            icon='pencil'
            label={t('common.edit')}
            className='grow'
            onPress={() => navigation.navigate('EntryEditor', { entryId })}
          />
          <Button
            kind='danger'
            icon='trash'
            label={t('common.delete')}
            className='grow'
            onPress={askToDelete}
          />
        </View>
      </Page>
    </Screen>
  )
}
