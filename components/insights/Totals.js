import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import GradientFill from '../GradientFill'
import StarCount from '../journal/StarCount'
import Panel from '../Panel'
import Text from '../Text'
import { colors, gradients } from '../theme'

function Total({ label, gradient, children }) {
  return (
    <Panel accessible role='summary' className='flex-1 justify-between gap-2 p-4'>
      <GradientFill colors={gradient} />
      <Text variant='label' color={colors.soft}>
        {label}
      </Text>
      {children}
    </Panel>
  )
}

export default function Totals({ count, averageRating }) {
  const { t } = useTranslation()
  const format = useFormat()

  return (
    <View className='flex-row gap-2.5'>
      <Total label={t('insights.entries')} gradient={gradients.morning}>
        <Text variant='figure'>{format.number(count)}</Text>
      </Total>
      <Total label={t('insights.averageRating')} gradient={gradients.evening}>
        <StarCount rating={averageRating} variant='figure' />
      </Total>
    </View>
  )
}
