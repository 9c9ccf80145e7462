import { useTranslation } from 'react-i18next'

import ListRow from '../ListRow'
import RowGroup from '../RowGroup'

const ICONS = { position: 'navigate', journal: 'images', tracking: 'eye-off' }

export default function PrivacyRows() {
  const { t } = useTranslation()

  return (
    <RowGroup title={t('settings.privacy.title')}>
      {Object.entries(ICONS).map(([subject, icon]) => (
        <ListRow
          key={subject}
          icon={icon}
          label={t(`settings.privacy.${subject}.name`)}
          detail={t(`settings.privacy.${subject}.text`)}
        />
      ))}
    </RowGroup>
  )
}
