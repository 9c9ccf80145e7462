import { View } from 'react-native'

import Icon from './Icon'
import ListRow from './ListRow'
import { colors } from './theme'

/** One of several rows to choose from, ticked when it is the chosen one. */
export default function ChoiceRow({ isChosen, ...props }) {
  return (
    <ListRow role='radio' aria-checked={isChosen} {...props}>
      <View className='w-5'>{isChosen && <Icon name='checkmark' color={colors.action} />}</View>
    </ListRow>
  )
}
