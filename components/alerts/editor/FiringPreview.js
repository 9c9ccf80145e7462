import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import DaysSheet from './DaysSheet'
import useFormat from '../../../hooks/useFormat'
import { ruleOutlook } from '../../../utils/alerts/outlook'
import { silenceText } from '../../../utils/alerts/ruleStatus'
import { dayText, firingTimeText } from '../../../utils/alerts/ruleText'
import GradientFill from '../../GradientFill'
import Icon from '../../Icon'
import Panel from '../../Panel'
import Text from '../../Text'
import { colors } from '../../theme'
import AlertZoneTag from '../AlertZoneTag'
import phaseLook from '../phaseLook'

const SHOWN_FIRINGS = 3

function Firing({ day, site, now }) {
  const format = useFormat()

  return (
    <View className='w-1/3 pr-1'>
      <Text
        variant={format.clock24 ? 'time' : 'heading'}
        numberOfLines={1}
        adjustsFontSizeToFit
        isTabular
      >
        {firingTimeText(day, site, format)}
      </Text>
      <Text variant='caption' numberOfLines={1} adjustsFontSizeToFit>
        {dayText(day, site, now, format)}
      </Text>
    </View>
  )
}

/** The next three times that a draft would fire. Its height holds, so no slider moves under a finger. */
export default function FiringPreview({ rule, site, now }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [isListing, setIsListing] = useState(false)
  const outlook = useMemo(() => ruleOutlook(rule, site, now), [rule, site, now])
  const firings = outlook.firings.slice(0, SHOWN_FIRINGS)
  const hasDays = outlook.days.length > 0

  return (
    <View className='px-4 pb-2'>
      <Panel className='gap-1 px-4 py-2.5' disabled={!hasDays} onPress={() => setIsListing(true)}>
        <GradientFill colors={phaseLook(rule.phase).sky} />
        <View className='min-h-[22px] flex-row items-center gap-1.5'>
          <Text variant='label' color={colors.soft}>
            {t('alerts.preview.title')}
          </Text>
          <AlertZoneTag site={site} at={firings[0]?.at ?? now} />
          <Text variant='tag' numberOfLines={1} className='flex-1 text-right'>
            {t('alerts.preview.allDays')}
          </Text>
          <Icon name='chevron-forward' size={13} />
        </View>
        <View className='min-h-[46px] flex-row items-center'>
          {firings.map((day) => (
            <Firing key={day.date} day={day} site={site} now={now} />
          ))}
          {firings.length === 0 && (
            <Text numberOfLines={2} className='flex-1'>
              {hasDays ? silenceText(outlook, format) : t('alerts.editor.noDays')}
            </Text>
          )}
        </View>
      </Panel>
      {isListing && <DaysSheet outlook={outlook} now={now} onClose={() => setIsListing(false)} />}
    </View>
  )
}
