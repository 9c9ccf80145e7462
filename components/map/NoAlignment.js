import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import { missedRange } from '../../utils/sun/alignment'
import ListRow from '../ListRow'

export default function NoAlignment({ site, bearing, today }) {
  const { t } = useTranslation()
  const format = useFormat()
  const range = missedRange(site, bearing, today)
  const detail =
    range &&
    t(`map.finder.range.${range.kind}`, {
      from: format.bearing(range.from),
      to: format.bearing(range.to),
    })

  return <ListRow icon='compass-outline' label={t('map.finder.never')} detail={detail} />
}
