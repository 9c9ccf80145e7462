import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { answerText } from '../../utils/text/skyText'
import Panel from '../Panel'
import AsOf from '../sky/AsOf'
import ScoreRing from '../sky/ScoreRing'
import SkyReadings from '../sky/SkyReadings'
import Text from '../Text'
import { colors } from '../theme'

/** Is it worth going out? The score, the answer, one reason, and the readings behind them. */
export default function VerdictPanel({ site, sky, title }) {
  const { t } = useTranslation()
  const format = useFormat()
  const label = t(`sky.label.${sky.label}`)

  return (
    <Panel className='gap-3 p-3.5'>
      <View accessible className='flex-row items-center gap-3.5'>
        <ScoreRing sky={sky} size={66} />
        <View className='flex-1 gap-0.5'>
          <View className='flex-row flex-wrap items-center justify-between gap-x-2'>
            <Text variant='label' color={colors.muted}>
              {title}
            </Text>
            <AsOf site={site} />
          </View>
          <Text variant='heading'>
            {sky.hidden
              ? t('sky.hiddenVerdict', { label })
              : `${label}. ${answerText(sky, format)}`}
          </Text>
          <Text variant='caption' color={colors.muted}>
            {t(`sky.reason.${sky.reason}`)}
          </Text>
        </View>
      </View>
      <SkyReadings conditions={sky.conditions} />
    </Panel>
  )
}
