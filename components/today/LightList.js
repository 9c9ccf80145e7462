import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import { wholeWindows } from '../../utils/sun/windows'
import { spanText } from '../../utils/text/sunText'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import Text from '../Text'
import { colors } from '../theme'

/** The date's blue and golden hours. Each row opens the same details as its band on the timeline. */
export default function LightList({ place, date, onOpenBand }) {
  const { t } = useTranslation()
  const format = useFormat()
  const windows = Object.values(wholeWindows(place, date)).filter(Boolean)
  if (windows.length === 0) return null

  return (
    <RowGroup title={t('today.goodLight')}>
      {windows.map((window) => (
        <ListRow
          key={window.phase + window.side}
          icon={window.phase === 'golden' ? 'sunny' : 'moon'}
          iconColor={colors.band[window.phase]}
          label={t(`sun.phase.${window.phase}`)}
          onPress={() => onOpenBand(window)}
        >
          <Text isTabular>{spanText(window, { timezone: place.timezone, date }, format)}</Text>
        </ListRow>
      ))}
    </RowGroup>
  )
}
