import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import ToggleRow from './ToggleRow'
import useFormat from '../../../hooks/useFormat'
import { MOST_OFFSET_MIN } from '../../../utils/alerts/rule'
import { skylineShiftText } from '../../../utils/alerts/skylineShift'
import { MINUTE_MS } from '../../../utils/time/units'
import { dateAt } from '../../../utils/time/zones'
import Chip from '../../Chip'
import RowGroup from '../../RowGroup'
import StepSlider from '../../StepSlider'
import Text from '../../Text'

const QUICK_PICKS_MIN = [0, 15, 30, 60]

export default function OffsetRows({ rule, site, now, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()
  const shift = site && skylineShiftText(rule, site, dateAt(now, site.place.timezone), format)
  const durationOf = (minutes) => format.duration(minutes * MINUTE_MS)
  const setOffset = (offsetMin) => onChange({ offsetMin })

  return (
    <RowGroup title={t('alerts.editor.offset')}>
      <View className='gap-2.5 p-3'>
        <View>
          <Text variant='figure' isTabular className='text-center'>
            {rule.offsetMin}
          </Text>
          <StepSlider
            label={t('alerts.editor.minutesBefore')}
            most={MOST_OFFSET_MIN}
            value={rule.offsetMin}
            onChange={setOffset}
          />
        </View>
        <View className='flex-row flex-wrap gap-1'>
          {QUICK_PICKS_MIN.map((minutes) => (
            <Chip
              key={minutes}
              className='grow'
              label={durationOf(minutes)}
              isChosen={minutes === rule.offsetMin}
              onPress={() => setOffset(minutes)}
            />
          ))}
        </View>
      </View>
      {(Boolean(shift) || rule.fromVisible) && (
        <ToggleRow
          icon='triangle'
          label={t('alerts.editor.fromVisible')}
          detail={shift}
          isOn={rule.fromVisible}
          onChange={(fromVisible) => onChange({ fromVisible })}
        />
      )}
    </RowGroup>
  )
}
