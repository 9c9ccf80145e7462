import { useTranslation } from 'react-i18next'

import useServices from '../../hooks/useServices'
import { refreshPlaces } from '../../jobs/places'
import { useForecastRequests } from '../../stores/forecastRequests'
import { forecastKey } from '../../utils/sky/forecast'
import Notice from '../Notice'

/** Shown when some of these sites have no forecast at all, and asking for one has failed. */
export default function MissingScores({ sites }) {
  const { t } = useTranslation()
  const services = useServices()
  const requests = useForecastRequests()
  const failed = sites
    .filter(({ place, forecast }) => !forecast && requests[forecastKey(place)] === 'failed')
    .map(({ place }) => place)
  if (failed.length === 0) return null

  return (
    <Notice
      icon='cloud-offline'
      message={t('today.noVerdict.offline')}
      action={{ label: t('common.retry'), onPress: () => refreshPlaces(services, failed) }}
    />
  )
}
