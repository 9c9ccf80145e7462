import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FEATURES } from './features'
import { featureText } from '../../utils/premium/premiumText'
import GradientFill from '../GradientFill'
import Panel from '../Panel'
import Text from '../Text'
import { colors, gradients } from '../theme'

/** A drawn glimpse of a premium feature, over what it does. */
export default function FeatureCard({ feature }) {
  const { t } = useTranslation()
  const { Glimpse } = FEATURES[feature]
  const { name, promise, detail } = featureText(feature, { t })

  return (
    <Panel>
      <View className='h-[164px] overflow-hidden' aria-hidden>
        <GradientFill colors={gradients.dusk} />
        <View className='flex-1 justify-center'>
          <Glimpse />
        </View>
      </View>
      <View accessible className='gap-0.5 p-3.5'>
        <Text variant='label' color={colors.action}>
          {name}
        </Text>
        <Text variant='heading'>{promise}</Text>
        <Text variant='caption' color={colors.muted}>
          {detail}
        </Text>
      </View>
    </Panel>
  )
}
