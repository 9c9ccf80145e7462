import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import Arrows from './Arrows'
import useFormat from '../../hooks/useFormat'
import { takenTimeText, timingText } from '../../utils/journal/entryText'
import { placeName } from '../../utils/places/place'
import ZoneTag from '../places/ZoneTag'
import Text from '../Text'
import { colors } from '../theme'

/** Where and when a photo was taken, with arrows to the `older` and the `newer` entry. */
export default function EntryStepper({ entry, older, newer, onStep }) {
  const { t } = useTranslation()
  const format = useFormat()

  return (
    <View className='flex-row items-start pl-1'>
      <View className='flex-1 gap-0.5'>
        <View className='flex-row flex-wrap items-center gap-x-2'>
          <Text variant='heading' role='heading' className='shrink'>
            {placeName(entry.place)}
          </Text>
          <ZoneTag place={entry.place} at={entry.takenAt} />
        </View>
        <Text variant='caption' color={colors.muted}>
          {`${takenTimeText(entry, format)} · ${timingText(entry, format)}`}
        </Text>
      </View>
      <Arrows
        back={{ label: t('journal.entry.older'), disabled: !older, onPress: () => onStep(older) }}
        forward={{
          label: t('journal.entry.newer'),
          disabled: !newer,
          onPress: () => onStep(newer),
        }}
      />
    </View>
  )
}
