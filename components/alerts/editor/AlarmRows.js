import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import ToggleRow from './ToggleRow'
import useFormat from '../../../hooks/useFormat'
import { useAlertStatus } from '../../../stores/alertStatus'
import { clockOf, latestTimeOf, sideOf } from '../../../utils/alerts/rule'
import ListRow from '../../ListRow'
import RowGroup from '../../RowGroup'
import TimeSheet from '../../TimeSheet'

const FIRST_LATEST_TIMES = { am: '07:00', pm: '20:00' }

export default function AlarmRows({ rule, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [isPicking, setIsPicking] = useState(false)
  const isUnsupported = useAlertStatus(({ alarmAccess }) => alarmAccess === 'unsupported')
  const hasLatest = rule.latestTime !== null

  return (
    <>
      <RowGroup
        title={t('alerts.editor.routine')}
        note={hasLatest && rule.minScore !== null && t('alerts.editor.silentBelowScore')}
      >
        <ToggleRow
          icon='alarm'
          label={t('alerts.editor.ring')}
          detail={t(isUnsupported ? 'alerts.editor.ringUnsupported' : 'alerts.editor.ringDetail')}
          isOn={rule.isAlarm}
          onChange={(isAlarm) => onChange({ isAlarm, latestTime: null })}
        />
        {rule.isAlarm && (
          <ToggleRow
            icon='hourglass'
            label={t('alerts.editor.useLatest')}
            detail={t('alerts.editor.useLatestDetail')}
            isOn={hasLatest}
            onChange={(isOn) =>
              onChange({ latestTime: isOn ? FIRST_LATEST_TIMES[sideOf(rule)] : null })
            }
          />
        )}
        {hasLatest && (
          <ListRow
            icon='time'
            label={t('alerts.editor.latest')}
            value={format.clock(clockOf(rule.latestTime))}
            onPress={() => setIsPicking(true)}
          />
        )}
      </RowGroup>
      {isPicking && (
        <TimeSheet
          title={t('alerts.editor.latest')}
          time={clockOf(rule.latestTime)}
          onPick={(clock) => onChange({ latestTime: latestTimeOf(clock) })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
