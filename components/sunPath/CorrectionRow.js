import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import RoundButton from '../RoundButton'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

const NUDGE_DEG = 1

/** The drag's visible twin. Adding to the camera's bearing moves the arc to the left. */
export default function CorrectionRow({ degrees, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()

  return (
    <View className='flex-row items-center border-t border-line px-1'>
      <RoundButton
        icon='arrow-back'
        label={t('sunPath.moveLeft')}
        surface='transparent'
        onPress={() => onChange(degrees + NUDGE_DEG)}
      />
      {degrees === 0 ? (
        <Text variant='caption' color={colors.soft} className='flex-1 text-center'>
          {t('sunPath.dragHint')}
        </Text>
      ) : (
        <Touchable className='min-h-11 flex-1 justify-center' onPress={() => onChange(0)}>
          <Text variant='caption' color={colors.action} className='text-center font-semibold'>
            {t('sunPath.reset', { degrees: format.number(Math.abs(degrees), 1) })}
          </Text>
        </Touchable>
      )}
      <RoundButton
        icon='arrow-forward'
        label={t('sunPath.moveRight')}
        surface='transparent'
        onPress={() => onChange(degrees - NUDGE_DEG)}
      />
    </View>
  )
}
