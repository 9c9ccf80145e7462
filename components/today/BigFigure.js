import Text from '../Text'

/** Sets the digits of a time or a duration large, and its units small: "42 min", "7:11 PM". */
export default function BigFigure({ text, variant = 'hero', unitVariant = 'time' }) {
  // Splitting on a group leaves the numbers at the odd places. "+1" is a unit, not a number.
  const parts = text.split(/((?:^| )[\d:]+)/)

  return (
    <Text variant={variant} isTabular={variant === 'hero'} numberOfLines={1} adjustsFontSizeToFit>
      {parts.map((part, index) =>
        index % 2 === 1 ? (
          part
        ) : (
          <Text key={index} variant={unitVariant}>
            {part}
          </Text>
        )
      )}
    </Text>
  )
}
