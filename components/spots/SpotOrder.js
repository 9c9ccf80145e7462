import { useTranslation } from 'react-i18next'

import { changeSettings } from '../../stores/settings'
import Segments from '../Segments'

export default function SpotOrder({ order, orders }) {
  const { t } = useTranslation()

  return (
    <Segments
      label={t('spots.sortBy')}
      options={orders.map((value) => ({ value, label: t(`spots.order.${value}`) }))}
      value={order}
      onChange={(spotOrder) => changeSettings({ spotOrder })}
    />
  )
}
