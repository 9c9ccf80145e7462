import { useTranslation } from 'react-i18next'

import useCountdown from '../../hooks/useCountdown'
import { useSettings } from '../../stores/settings'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import Toggle from '../Toggle'
import CountdownRow from './CountdownRow'

export default function CountdownRows({ placeId, system }) {
  const { t } = useTranslation()
  const { setAutomatic } = useCountdown()
  const isAutomatic = useSettings((settings) => settings.autoCountdown)

  return (
    <RowGroup title={t('widgets.countdown.title')} note={t(`widgets.countdown.note.${system}`)}>
      <CountdownRow placeId={placeId} />
      <ListRow icon='repeat' label={t('widgets.countdown.auto')}>
        <Toggle label={t('widgets.countdown.auto')} isOn={isAutomatic} onChange={setAutomatic} />
      </ListRow>
    </RowGroup>
  )
}
