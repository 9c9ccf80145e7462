import { Text as NativeText } from 'react-native'

import { colors } from './theme'

// Line heights are just short of whole. iOS can lay a whole one out a hair too low, and then
// shrinks text that is set to fit until it cannot be read.
const VARIANTS = {
  hero: 'font-figure text-[76px] leading-[83.9px]',
  figure: 'font-display text-[32px] leading-[39.9px]',
  time: 'font-display text-[22px] leading-[27.9px]',
  title: 'font-title text-[30px] leading-[37.9px]',
  heading: 'font-title text-[19px] leading-[23.9px]',
  strong: 'text-[15px] font-semibold leading-[19.9px]',
  body: 'text-[15px] leading-[20.9px]',
  caption: 'text-[13px] leading-[17.9px]',
  tag: 'text-[12px] font-semibold leading-[15.9px]',
  label: 'text-[11px] font-semibold uppercase leading-[14.9px] tracking-[0.8px]',
}

// Large type is easy to read already, so it follows the system's text size less far.
const LARGEST_SCALES = {
  hero: 1.1,
  figure: 1.3,
  time: 1.4,
  title: 1.3,
  heading: 1.6,
  tag: 1.5,
  label: 1.5,
}
const LARGEST_BODY_SCALE = 2

/** All text goes through here. `isTabular` keeps figures that tick from jiggling. */
export default function Text({
  variant = 'body',
  color = colors.ink,
  isTabular = false,
  className = '',
  style,
  ...props
}) {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${className}`}
      style={[{ color }, isTabular && { fontVariant: ['tabular-nums'] }, style]}
      maxFontSizeMultiplier={LARGEST_SCALES[variant] ?? LARGEST_BODY_SCALE}
      {...props}
    />
  )
}
