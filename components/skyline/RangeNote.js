import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import { FURTHEST_GROUND_M, NEAREST_GROUND_M } from '../../utils/skyline/range'
import Text from '../Text'
import { colors } from '../theme'

export default function RangeNote() {
  const { t } = useTranslation()
  const format = useFormat()

  return (
    <Text variant='caption' color={colors.muted} className='px-3.5'>
      {t('skyline.range', {
        nearest: format.distance(NEAREST_GROUND_M),
        furthest: format.distance(FURTHEST_GROUND_M),
      })}
    </Text>
  )
}
