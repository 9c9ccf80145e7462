import { useTranslation } from 'react-i18next'

import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

/** A pill that floats over the map. */
export default function ToolButton({ icon, label, isLocked = false, ...props }) {
  const { t } = useTranslation()

  return (
    <Touchable
      className='min-h-11 shrink flex-row items-center gap-1.5 rounded-full border border-line bg-smoke px-3'
      aria-label={label}
      accessibilityHint={isLocked ? t('map.needsPremium') : undefined}
      {...props}
    >
      <Icon name={isLocked ? 'lock-closed' : icon} size={16} color={colors.action} />
      <Text variant='caption' numberOfLines={1} className='shrink font-semibold'>
        {label}
      </Text>
    </Touchable>
  )
}
