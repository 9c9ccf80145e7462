import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import PhaseIcon from './PhaseIcon'
import phaseLook from './phaseLook'
import RuleStatus from './RuleStatus'
import useFormat from '../../hooks/useFormat'
import { setRulesEnabled } from '../../stores/rules'
import { placeIdOf } from '../../utils/alerts/rule'
import { hasLostItsSpot, ruleStatus } from '../../utils/alerts/ruleStatus'
import { alarmText, placeText, ruleSentence, weekdaysText } from '../../utils/alerts/ruleText'
import Icon from '../Icon'
import Panel from '../Panel'
import Tag from '../Tag'
import Text from '../Text'
import { colors, faded } from '../theme'
import Toggle from '../Toggle'
import Touchable from '../Touchable'

function PhaseBadge({ rule }) {
  const color = rule.enabled ? phaseLook(rule.phase).color : colors.muted

  return (
    <View
      className='h-10 w-10 items-center justify-center rounded-full'
      style={{ backgroundColor: faded(color, 0.16) }}
    >
      <PhaseIcon phase={rule.phase} color={color} />
    </View>
  )
}

function RuleTags({ rule }) {
  const { t } = useTranslation()
  const format = useFormat()
  if (!rule.isAlarm && rule.minScore === null) return null

  return (
    <View className='flex-row flex-wrap gap-1.5 pt-1'>
      {rule.isAlarm && <Tag icon='alarm' label={alarmText(rule, format)} />}
      {rule.minScore !== null && (
        <Tag icon='partly-sunny' label={t('alerts.scoreFrom', { score: rule.minScore })} />
      )}
    </View>
  )
}

/** A rule as a sentence, with its switch. `schedule` is what `ruleStatus` takes. */
export default function RuleCard({ rule, schedule }) {
  const format = useFormat()
  const navigation = useNavigation()
  const site = schedule.sites[placeIdOf(rule)]
  const sentence = ruleSentence(rule, format)
  const where = site ? `${placeText(site.place, format)} · ` : ''

  const edit = () => navigation.navigate('AlertEditor', { ruleId: rule.id })

  function switchTo(isOn) {
    if (isOn && hasLostItsSpot(rule, schedule.sites)) edit()
    else setRulesEnabled([rule.id], isOn)
  }

  return (
    <Panel>
      <Touchable className='flex-row items-center gap-3 p-3.5' onPress={edit}>
        <PhaseBadge rule={rule} />
        <View className='flex-1 gap-0.5'>
          <Text variant='heading' color={rule.enabled ? colors.ink : colors.muted}>
            {sentence}
          </Text>
          <Text variant='caption' color={colors.muted}>
            {where + weekdaysText(rule.weekdays, format)}
          </Text>
          <RuleTags rule={rule} />
        </View>
        <Icon name='chevron-forward' size={16} color={colors.muted} />
      </Touchable>
      <View className='min-h-[52px] flex-row items-center gap-3 border-t border-line px-3.5 py-2'>
        <RuleStatus {...ruleStatus(rule, schedule, format)} />
        <Toggle label={where + sentence} isOn={rule.enabled} onChange={switchTo} />
      </View>
    </Panel>
  )
}
