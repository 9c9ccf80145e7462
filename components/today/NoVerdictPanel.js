import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useServices from '../../hooks/useServices'
import { refreshPlaces } from '../../jobs/places'
import { useForecastRequests } from '../../stores/forecastRequests'
import { forecastKey, MOST_FORECAST_DAYS } from '../../utils/sky/forecast'
import { daysBetween } from '../../utils/time/dates'
import Button from '../Button'
import Panel from '../Panel'
import Skeleton from '../Skeleton'
import ScoreRing from '../sky/ScoreRing'
import Text from '../Text'
import { colors } from '../theme'

function causeOf(request, daysAhead) {
  if (daysAhead < 0) return 'past'
  // The forecast starts with yesterday.
  if (request === 'done' || daysAhead >= MOST_FORECAST_DAYS - 1) return 'future'
  return request === 'failed' ? 'offline' : 'loading'
}

/** Stands where the verdict would, and says why there is none. */
export default function NoVerdictPanel({ place, date, today }) {
  const { t } = useTranslation()
  const services = useServices()
  const request = useForecastRequests((requests) => requests[forecastKey(place)])
  const cause = causeOf(request, daysBetween(today, date))

  if (cause === 'loading') {
    return (
      <Panel
        className='gap-6 p-3.5'
        accessible
        role='progressbar'
        aria-label={t('today.loadingSky')}
      >
        <View className='flex-row items-center gap-3.5 pt-1.5'>
          <Skeleton className='h-[66px] w-[66px]' />
          <View className='flex-1 gap-3'>
            <Skeleton className='h-4 w-3/4' />
            <Skeleton className='h-3' />
          </View>
        </View>
        <Skeleton className='my-2 h-7' />
      </Panel>
    )
  }

  return (
    <Panel className='gap-3 p-3.5'>
      <View accessible className='flex-row items-center gap-3.5'>
        <ScoreRing sky={null} size={66} />
        <View className='flex-1 gap-0.5'>
          <Text variant='heading'>{t(cause === 'past' ? 'today.noScoreKept' : 'sky.notYet')}</Text>
          <Text variant='caption' color={colors.muted}>
            {t(`today.noVerdict.${cause}`)}
          </Text>
        </View>
      </View>
      {cause === 'offline' && (
        <Button
          kind='second'
          label={t('common.retry')}
          onPress={() => refreshPlaces(services, [place])}
        />
      )}
    </Panel>
  )
}
