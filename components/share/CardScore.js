import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import CardText from './CardText'
import Stars from '../journal/Stars'

/** The sky score or, where there is none, the user's rating. */
export default function CardScore({ card: { sky, rating }, ink }) {
  const { t } = useTranslation()

  if (!sky) return rating && <Stars rating={rating} size={24} color={ink.accent} />

  return (
    <View className='items-end'>
      <CardText variant='label' color={ink.accent}>
        {t('share.skyScore')}
      </CardText>
      <CardText variant='title' color={ink.main}>
        {sky.score}
      </CardText>
      <CardText color={ink.quiet}>
        {t(sky.hidden ? `sky.hidden.${sky.hidden}` : `sky.label.${sky.label}`)}
      </CardText>
    </View>
  )
}
