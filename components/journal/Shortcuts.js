import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useGate from '../../hooks/useGate'
import Icon from '../Icon'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'

function Shortcut({ icon, label, ...props }) {
  return (
    <Panel
      className='min-h-[52px] flex-1 flex-row items-center justify-center gap-2 px-2.5 py-2'
      {...props}
    >
      <Icon name={icon} size={18} color={colors.action} />
      <Text variant='strong' numberOfLines={1} adjustsFontSizeToFit className='shrink'>
        {label}
      </Text>
    </Panel>
  )
}

/** The ways to Calendar and Insights. */
export default function Shortcuts() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isLocked, open } = useGate('insights')

  return (
    <View className='flex-row gap-2.5'>
      <Shortcut
        icon='calendar'
        label={t('journal.calendar.title')}
        onPress={() => navigation.navigate('Calendar')}
      />
      <Shortcut
        icon={isLocked ? 'lock-closed' : 'stats-chart'}
        label={t('insights.title')}
        aria-label={t(isLocked ? 'insights.lockedTitle' : 'insights.title')}
        onPress={() => open('Insights')}
      />
    </View>
  )
}
