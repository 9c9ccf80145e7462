import { useTranslation } from 'react-i18next'

import useIsNarrow from '../../hooks/useIsNarrow'
import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

/** Looks like the search field that it leads to. */
export default function SearchLink({ onPress }) {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()

  return (
    <Touchable
      className='min-h-11 flex-row items-center gap-2 rounded-control bg-raised px-3'
      aria-label={t('search.prompt')}
      onPress={onPress}
    >
      <Icon name='search' size={18} color={colors.muted} />
      <Text color={colors.muted} numberOfLines={1} className='flex-1'>
        {t(isNarrow ? 'common.searchPlace' : 'search.prompt')}
      </Text>
    </Touchable>
  )
}
