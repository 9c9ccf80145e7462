import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { planOf } from '../../utils/premium/products'
import Text from '../Text'
import { colors, faded } from '../theme'
import Touchable from '../Touchable'

const CHOSEN = { borderColor: colors.action, backgroundColor: faded(colors.action, 0.1) }
const RESTING = { borderColor: colors.line, backgroundColor: colors.panel }

/** One way to pay, at the store's own price. */
export default function PlanCard({ product, savingPercent, isChosen, onPress }) {
  const { t } = useTranslation()
  const format = useFormat()
  const plan = planOf(product.id)

  return (
    <Touchable
      role='radio'
      aria-checked={isChosen}
      className='flex-1 items-center rounded-control border px-1 pb-2 pt-3'
      style={isChosen ? CHOSEN : RESTING}
      onPress={onPress}
    >
      <Text variant='label' color={isChosen ? colors.action : colors.muted}>
        {t(`premium.plans.${plan}.name`)}
      </Text>
      <Text variant='time' numberOfLines={1} adjustsFontSizeToFit>
        {product.displayPrice}
      </Text>
      <Text variant='caption' color={colors.muted} className='text-center'>
        {t(`premium.plans.${plan}.period`)}
      </Text>
      {savingPercent > 0 && (
        <View className='absolute -top-2 rounded-full bg-action px-2'>
          <Text variant='tag' color={colors.ground} allowFontScaling={false}>
            {t('premium.saving', { percent: format.percent(savingPercent) })}
          </Text>
        </View>
      )}
    </Touchable>
  )
}
