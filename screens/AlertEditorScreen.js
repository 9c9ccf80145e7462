import { useTranslation } from 'react-i18next'

import AlarmRows from '../components/alerts/editor/AlarmRows'
import FiringPreview from '../components/alerts/editor/FiringPreview'
import MissingPlaceNotice from '../components/alerts/editor/MissingPlaceNotice'
import OffsetRows from '../components/alerts/editor/OffsetRows'
import PhasePicker from '../components/alerts/editor/PhasePicker'
import PlaceRows from '../components/alerts/editor/PlaceRows'
import ScoreRows from '../components/alerts/editor/ScoreRows'
import WeekdayPicker from '../components/alerts/editor/WeekdayPicker'
import Button from '../components/Button'
import Page from '../components/Page'
import Screen from '../components/Screen'
import useAlertInputs from '../hooks/useAlertInputs'
import useLeaveGuard from '../hooks/useLeaveGuard'
import useRuleDraft from '../hooks/useRuleDraft'
import useSaveRule from '../hooks/useSaveRule'
import { findRule, removeRule, restoreRule } from '../stores/rules'
import { showToast } from '../stores/toast'
import { placeIdOf } from '../utils/alerts/rule'
import { hasLostItsSpot } from '../utils/alerts/ruleStatus'

/** Takes the `ruleId` to edit or, for a new rule, an optional `phase` and `placeId`. */
export default function AlertEditorScreen({ route }) {
  const { t } = useTranslation()
  const { sites, now } = useAlertInputs()
  const { rule, opened, isNew, unsaved, hasChanges, change } = useRuleDraft(route.params)
  const leave = useLeaveGuard(hasChanges)
  const saveAndAsk = useSaveRule()
  const site = sites[placeIdOf(rule)]
  const canSave = rule.weekdays.length > 0 && !hasLostItsSpot(rule, sites)

  function save() {
    const isFromToday = route.params?.phase !== undefined
    saveAndAsk({ ...rule, enabled: true }, { withToast: isFromToday })
    leave()
  }

  function remove() {
    // A second tap can land while the screen slides away.
    if (!findRule(rule.id)) return

    const removed = removeRule(rule.id)
    const undo = { label: t('common.undo'), onPress: () => restoreRule(removed) }
    showToast({ message: t('alerts.deleted'), action: undo })
    leave()
  }

  return (
    <Screen
      title={t('alerts.editor.title')}
      exit='close'
      actions={<Button label={t('common.save')} disabled={!canSave} onPress={save} />}
    >
      {site && <FiringPreview rule={rule} site={site} now={now} />}
      <Page>
        {!site && <MissingPlaceNotice rule={rule} unsaved={unsaved} />}
        <PhasePicker rule={rule} onChange={change} />
        <OffsetRows rule={rule} site={site} now={now} onChange={change} />
        <PlaceRows rule={rule} sites={sites} onChange={change} />
        <WeekdayPicker rule={rule} onChange={change} />
        <ScoreRows rule={rule} hadMinScore={opened.minScore !== null} onChange={change} />
        <AlarmRows rule={rule} onChange={change} />
        {!isNew && (
          <Button
            kind='danger'
            className='mt-3'
            label={t('alerts.editor.delete')}
            onPress={remove}
          />
        )}
      </Page>
    </Screen>
  )
}
