import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import { percentWithHeights } from '../../utils/map/buildings'
import MapNote from '../map/MapNote'

/** Says what the Shadow Map is missing, if anything. */
export default function BuildingsNote({ status, buildings, onRetry }) {
  const { t } = useTranslation()
  const format = useFormat()
  const percent = useMemo(() => percentWithHeights(buildings), [buildings])

  if (status === 'loading') return <MapNote icon='hourglass' message={t('shadows.loading')} />
  if (status === 'failed') {
    const retry = { label: t('common.retry'), onPress: onRetry }
    return <MapNote icon='cloud-offline' message={t('shadows.failed')} action={retry} />
  }
  if (percent === 0) {
    return (
      <MapNote icon='business' message={t('shadows.noData')} detail={t('shadows.tryElsewhere')} />
    )
  }
  if (percent === 100) return null

  const message = t('shadows.someHeights', { percent: format.percent(percent) })
  return <MapNote icon='business' message={message} />
}
