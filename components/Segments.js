import { View } from 'react-native'

import Text from './Text'
import { colors } from './theme'
import Touchable from './Touchable'

/** Picks one of a few `options`, each `{ value, label }`. */
export default function Segments({ label, options, value, onChange }) {
  return (
    <View role='radiogroup' aria-label={label} className='flex-row rounded-control bg-panel'>
      {options.map((option) => {
        const isChosen = option.value === value
        return (
          <Touchable
            key={option.label}
            role='radio'
            aria-checked={isChosen}
            className='min-h-11 flex-1 p-[3px]'
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow justify-center rounded-xl px-1 ${isChosen ? 'bg-selected' : ''}`}
            >
              <Text
                variant='caption'
                color={isChosen ? colors.ink : colors.muted}
                className='text-center font-semibold'
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}
