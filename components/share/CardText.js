import { Text } from 'react-native'

import { colors, fonts } from '../theme'

const VARIANTS = {
  title: { fontFamily: fonts.medium, fontSize: 48, lineHeight: 56 },
  longTitle: { fontFamily: fonts.medium, fontSize: 32, lineHeight: 38 },
  body: { fontFamily: fonts.regular, fontSize: 22, lineHeight: 28 },
  label: {
    fontFamily: fonts.medium,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
}

/** A card is a picture, so its text looks the same on every phone and at every text size. */
export default function CardText({ variant = 'body', color = colors.ink, ...props }) {
  return <Text style={[VARIANTS[variant], { color }]} allowFontScaling={false} {...props} />
}
