import { CARD_PIXELS } from '../../utils/journal/card'

// Phones draw about two pixels a point or more, so a card laid out at this scale is exported sharp.
const PIXELS_A_POINT = 2

export default function cardSize(shape) {
  const { width, height } = CARD_PIXELS[shape]
  return { width: width / PIXELS_A_POINT, height: height / PIXELS_A_POINT }
}
