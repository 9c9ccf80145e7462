import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'

import phaseLook from './phaseLook'
import useFormat from '../../hooks/useFormat'
import useSaveRule from '../../hooks/useSaveRule'
import { NEW_RULE } from '../../utils/alerts/rule'
import { alarmText, ruleSentence } from '../../utils/alerts/ruleText'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Icon from '../Icon'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import { colors } from '../theme'

const STARTERS = [
  { name: 'golden', icon: 'camera', rule: { ...NEW_RULE, phase: 'goldenPM' } },
  { name: 'sunset', icon: 'partly-sunny', rule: { ...NEW_RULE, phase: 'sunset' } },
  {
    name: 'wake',
    icon: 'alarm',
    rule: { ...NEW_RULE, phase: 'sunrise', offsetMin: 0, isAlarm: true },
  },
]

/** What Alerts shows with no rules: three that one tap adds, and the way to the editor. */
export default function Starters({ onCustom }) {
  const { t } = useTranslation()
  const format = useFormat()
  const save = useSaveRule()

  function summary(rule) {
    const sentence = ruleSentence(rule, format)
    return rule.isAlarm ? `${sentence} · ${alarmText(rule, format)}` : sentence
  }

  return (
    <>
      <EmptyState
        icon='notifications'
        title={t('alerts.empty.title')}
        message={t('alerts.empty.message')}
      />
      <RowGroup>
        {STARTERS.map(({ name, icon, rule }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor={phaseLook(rule.phase).color}
            label={t(`alerts.starter.${name}`)}
            detail={summary(rule)}
            onPress={() => save({ ...rule, id: randomUUID() })}
          >
            <Icon name='add' size={22} color={colors.action} />
          </ListRow>
        ))}
      </RowGroup>
      <Button kind='second' label={t('alerts.empty.custom')} onPress={onCustom} />
    </>
  )
}
