import { colors, gradients } from '../theme'

/** The colours of a card's text, by what it is written on. */
export const INKS = {
  sky: { main: colors.ink, quiet: colors.soft, accent: colors.sunlight },
  paper: { main: colors.ground, quiet: colors.selected, accent: gradients.evening.at(-1) },
}
