import { useTranslation } from 'react-i18next'

import ListRow from '../ListRow'
import RowGroup from '../RowGroup'

const ICONS = { home: 'apps', lock: 'lock-closed', control: 'toggle', watch: 'watch' }

export default function HowToRows({ system }) {
  const { t } = useTranslation()

  return (
    <RowGroup title={t('widgets.howTo.title')}>
      {Object.entries(ICONS).map(([surface, icon]) => (
        <ListRow
          key={surface}
          icon={icon}
          label={t(`widgets.howTo.${system}.${surface}.name`)}
          detail={t(`widgets.howTo.${system}.${surface}.steps`)}
        />
      ))}
    </RowGroup>
  )
}
