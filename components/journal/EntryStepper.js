import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { takenTimeText, timingText } from '../../utils/journal/entryText'
import { capitalise } from '../../utils/text/format'
import ZoneTag from '../places/ZoneTag'
import RoundButton from '../RoundButton'
import Text from '../Text'
import { colors } from '../theme'

/** When a photo was taken, between arrows to the `older` and the `newer` entry. */
export default function EntryStepper({ entry, older, newer, onStep }) {
  const { t } = useTranslation()
  const format = useFormat()

  return (
    <View className='flex-row items-center'>
      <RoundButton
        icon='chevron-back'
        label={t('journal.entry.older')}
        surface='transparent'
        disabled={!older}
        onPress={() => onStep(older)}
      />
      <View className='flex-1 items-center gap-0.5'>
        <Text variant='heading' className='text-center'>
          {capitalise(format.date(entry.date, 'shortWithYear'))}
        </Text>
        <View className='flex-row flex-wrap items-center justify-center gap-x-2'>
          <Text variant='caption' color={colors.muted} className='text-center'>
            {`${takenTimeText(entry, format)} · ${timingText(entry, format)}`}
          </Text>
          <ZoneTag place={entry.place} at={entry.takenAt} />
        </View>
      </View>
      <RoundButton
        icon='chevron-forward'
        label={t('journal.entry.newer')}
        surface='transparent'
        disabled={!newer}
        onPress={() => onStep(newer)}
      />
    </View>
  )
}
