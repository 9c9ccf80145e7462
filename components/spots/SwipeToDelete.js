import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import Icon from '../Icon'
import Text from '../Text'
import { colors } from '../theme'

// Further than a thumb strays while it scrolls.
const DELETING_SWIPE_PX = 120

/** Deletes a panel that is swiped away to the left. `onSwiping` tells when it is out of place. */
export default function SwipeToDelete({ onSwiping, onDelete, children }) {
  const { t } = useTranslation()

  const renderUnderside = () => (
    <View
      className='flex-1 flex-row items-center justify-end gap-2 rounded-panel bg-danger px-5'
      aria-hidden
    >
      <Icon name='trash' color={colors.ground} />
      <Text variant='strong' color={colors.ground}>
        {t('common.delete')}
      </Text>
    </View>
  )

  return (
    <Swipeable
      rightThreshold={DELETING_SWIPE_PX}
      renderRightActions={renderUnderside}
      onSwipeableOpenStartDrag={() => onSwiping(true)}
      onSwipeableClose={() => onSwiping(false)}
      onSwipeableOpen={onDelete}
    >
      <View className='rounded-panel bg-panel'>{children}</View>
    </Swipeable>
  )
}
