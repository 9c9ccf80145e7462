import { useTranslation } from 'react-i18next'

import useHorizonRequest from '../../hooks/useHorizonRequest'
import Notice from '../Notice'
import Panel from '../Panel'
import Skeleton from '../Skeleton'
import { colors } from '../theme'

/** Says why the picture has no hills, while it tries to fetch them. */
export default function MissingHorizon({ place }) {
  const { t } = useTranslation()
  const { status, retry } = useHorizonRequest(place)

  if (status === 'noTerrain') {
    return (
      <Notice icon='information-circle' color={colors.band.day} message={t('skyline.noTerrain')} />
    )
  }
  if (status === 'failed') {
    const action = { label: t('common.retry'), onPress: retry }
    return <Notice icon='cloud-offline' message={t('skyline.failed')} action={action} />
  }
  return (
    <Panel accessible role='progressbar' aria-label={t('skyline.loading')} className='gap-3 p-4'>
      <Skeleton className='h-3 w-4/5' />
      <Skeleton className='h-3 w-1/2' />
    </Panel>
  )
}
