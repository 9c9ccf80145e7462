import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { capitalise } from '../../utils/text/format'
import Panel from '../Panel'
import Reading from '../Reading'
import RoundButton from '../RoundButton'
import MonthsChart from './MonthsChart'

/** Entries a month, for one of the `years` at a time. They come newest first. */
export default function MonthsPanel({ years }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [askedYearsBack, setYearsBack] = useState(0)
  // Sync may delete the oldest entries while their year is on screen.
  const yearsBack = Math.min(askedYearsBack, years.length - 1)
  const months = years[yearsBack]

  const nameOf = ({ month }) => `${format.date(month, 'shortMonth')} ${month.slice(0, 4)}`

  return (
    <Panel className='gap-2 p-4'>
      <View className='flex-row items-center'>
        <Reading
          label={t('insights.months.title')}
          value={capitalise(`${nameOf(months[0])} – ${nameOf(months.at(-1))}`)}
          className='flex-1'
        />
        {years.length > 1 && (
          <View className='-mr-2 flex-row'>
            <RoundButton
              icon='chevron-back'
              label={t('insights.months.earlier')}
              surface='transparent'
              disabled={yearsBack === years.length - 1}
              onPress={() => setYearsBack(yearsBack + 1)}
            />
            <RoundButton
              icon='chevron-forward'
              label={t('insights.months.later')}
              surface='transparent'
              disabled={yearsBack === 0}
              onPress={() => setYearsBack(yearsBack - 1)}
            />
          </View>
        )}
      </View>
      <MonthsChart months={months} />
    </Panel>
  )
}
