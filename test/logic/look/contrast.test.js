import { colors, gradients } from '../../../components/theme'
import { skyGradient } from '../../../utils/sky/gradient'

// WCAG 2's relative luminance and its floor for ordinary text.
const LOWEST_CONTRAST = 4.5

function luminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(color.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const isHardToRead = (text, ground) =>
  (luminance(text) + 0.05) / (luminance(ground) + 0.05) < LOWEST_CONTRAST

test('light text can be read on the sky at every height of the sun', () => {
  const skies = Array.from({ length: 181 }, (_, step) => skyGradient(step - 90))
  const grounds = [...skies, ...Object.values(gradients)].flat()

  expect(grounds.filter((ground) => isHardToRead(colors.soft, ground))).toEqual([])
})

test.each(['ground', 'panel', 'raised'])('every text colour can be read on %s', (surface) => {
  const texts = [
    colors.muted,
    colors.action,
    colors.on,
    colors.danger,
    ...Object.values(colors.score),
  ]

  expect(texts.filter((text) => isHardToRead(text, colors[surface]))).toEqual([])
})
