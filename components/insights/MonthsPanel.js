import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import MonthsChart from './MonthsChart'
import useFormat from '../../hooks/useFormat'
import { capitalise } from '../../utils/text/format'
import Arrows from '../journal/Arrows'
import Panel from '../Panel'
import Reading from '../Reading'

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
          <Arrows
            back={{
              label: t('insights.months.earlier'),
              disabled: yearsBack === years.length - 1,
              onPress: () => setYearsBack(yearsBack + 1),
            }}
            forward={{
              label: t('insights.months.later'),
              disabled: yearsBack === 0,
              onPress: () => setYearsBack(yearsBack - 1),
            }}
          />
        )}
      </View>
      <MonthsChart months={months} />
    </Panel>
  )
}
