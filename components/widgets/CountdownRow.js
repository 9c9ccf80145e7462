import { useTranslation } from 'react-i18next'

import useCountdown from '../../hooks/useCountdown'
import ListRow from '../ListRow'
import Toggle from '../Toggle'

/** Puts a saved place's countdown on the lock screen, or takes it off. */
export default function CountdownRow({ placeId }) {
  const { t } = useTranslation()
  const { runningFor, start, stop } = useCountdown()
  const label = t('widgets.countdown.row')

  return (
    <ListRow icon='timer' label={label}>
      <Toggle
        label={label}
        isOn={runningFor === placeId}
        onChange={(isOn) => (isOn ? start(placeId) : stop())}
      />
    </ListRow>
  )
}
