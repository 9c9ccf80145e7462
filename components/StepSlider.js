import Slider from '@react-native-community/slider'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import RoundButton from './RoundButton'
import Text from './Text'
import { colors, spacing } from './theme'

/** A whole number from 0 to `most`: a slider to get near it, and a button at each end to step. */
export default function StepSlider({ label, most, value, onChange }) {
  const { t } = useTranslation()

  return (
    <View>
      <Text variant='label' color={colors.muted} className='text-center' aria-hidden>
        {label}
      </Text>
      <View className='flex-row items-center gap-2'>
        <RoundButton
          icon='remove'
          label={t('common.less', { label })}
          disabled={value === 0}
          onPress={() => onChange(value - 1)}
        />
        <Slider
          accessibilityLabel={label}
          style={{ flex: 1, height: spacing.touch }}
          maximumValue={most}
          step={1}
          value={value}
          onValueChange={onChange}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.selected}
          thumbTintColor={colors.ink}
        />
        <RoundButton
          icon='add'
          label={t('common.more', { label })}
          disabled={value === most}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  )
}
