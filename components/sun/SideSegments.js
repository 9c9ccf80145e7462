import { useTranslation } from 'react-i18next'

import Segments from '../Segments'

/** Chooses between a date's sunrise ('am') and its sunset ('pm'). */
export default function SideSegments({ side, onChange }) {
  const { t } = useTranslation()
  const options = [
    { value: 'am', label: t('sun.sunrise') },
    { value: 'pm', label: t('sun.sunset') },
  ]

  return <Segments label={t('skyline.side')} options={options} value={side} onChange={onChange} />
}
