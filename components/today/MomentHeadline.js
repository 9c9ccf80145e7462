import { useTranslation } from 'react-i18next'

import BigFigure from './BigFigure'
import Headline from './Headline'
import useFormat from '../../hooks/useFormat'
import { sunPosition } from '../../utils/sun/position'
import { bandAt } from '../../utils/sun/timeline'

/** Reads out the moment under the finger: its phase, its time and where the sun stands. */
export default function MomentHeadline({ place, day, at }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { azimuth, elevation } = sunPosition(place, at)

  return (
    <Headline
      label={t(`sun.phase.${bandAt(day, at).phase}`)}
      detail={t('sun.position', {
        elevation: format.number(elevation, 1),
        bearing: format.bearing(azimuth),
      })}
    >
      <BigFigure text={format.time(at, place.timezone)} />
    </Headline>
  )
}
