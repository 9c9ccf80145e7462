import { View } from 'react-native'

import AlertZoneTag from './AlertZoneTag'
import useAsOf from '../../hooks/useAsOf'
import ScoreTag from '../sky/ScoreTag'
import Text from '../Text'
import { colors } from '../theme'

function DatedScore({ site, sky }) {
  const asOf = useAsOf(site)

  return (
    <>
      <ScoreTag sky={sky} />
      {asOf && (
        <Text variant='caption' color={colors.muted}>
          {asOf}
        </Text>
      )}
    </>
  )
}

/** When a rule next fires, with that day's sky, or why it won't. */
export default function RuleStatus({ text, detail, next }) {
  return (
    <View className='flex-1 gap-0.5'>
      <View className='flex-row flex-wrap items-center gap-x-2 gap-y-1'>
        <Text
          variant={next ? 'strong' : 'caption'}
          color={next ? colors.ink : colors.soft}
          className='shrink'
        >
          {text}
        </Text>
        {next && <AlertZoneTag site={next.site} at={next.at} />}
        {next?.event.sky && <DatedScore site={next.site} sky={next.event.sky} />}
      </View>
      {Boolean(detail) && (
        <Text variant='caption' color={colors.muted}>
          {detail}
        </Text>
      )}
    </View>
  )
}
