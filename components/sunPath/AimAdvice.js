import { useTranslation } from 'react-i18next'

import { placeName } from '../../utils/places/place'
import Glass from '../Glass'
import Notice from '../Notice'

/** Says why the arc may be in the wrong place, if there is a reason: the position comes first. */
export default function AimAdvice({ place, fix, compassState }) {
  const { t } = useTranslation()

  if (fix.status === 'denied' || fix.status === 'unavailable') {
    return (
      <Glass>
        <Notice
          icon='location'
          message={t(`sunPath.fix.${fix.status}`, { place: placeName(place) })}
          action={{ label: t('common.useLocation'), onPress: fix.retry }}
        />
      </Glass>
    )
  }
  if (compassState === 'ok') return null

  return (
    <Glass>
      <Notice
        icon={compassState === 'uncalibrated' ? 'infinite' : 'compass'}
        message={t(`sunPath.compass.${compassState}`)}
      />
    </Glass>
  )
}
