import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { RATINGS } from '../../utils/journal/entry'
import { ratingText } from '../../utils/journal/entryText'
import Icon from '../Icon'
import Panel from '../Panel'
import Text from '../Text'
import { colors } from '../theme'
import Touchable from '../Touchable'

export default function RatingField({ rating, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()

  return (
    <Panel className='items-center pb-1 pt-3'>
      <Text variant='label' color={colors.muted}>
        {t('journal.editor.rating')}
      </Text>
      <View role='radiogroup' aria-label={t('journal.editor.rating')} className='flex-row'>
        {RATINGS.map((star) => (
          <Touchable
            key={star}
            role='radio'
            aria-checked={star === rating}
            aria-label={ratingText(star, format)}
            className='h-12 w-[52px] items-center justify-center'
            onPress={() => onChange(star)}
          >
            <Icon
              name={star <= rating ? 'star' : 'star-outline'}
              size={30}
              color={star <= rating ? colors.action : colors.muted}
            />
          </Touchable>
        ))}
      </View>
    </Panel>
  )
}
