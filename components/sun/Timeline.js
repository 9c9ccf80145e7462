import { View } from 'react-native'

import { shareOf } from '../../utils/numbers'
import { colors } from '../theme'

/** A clock day's bands, as `timeline` gives them, with a needle at the instant `at`. */
export default function Timeline({ day, at, height = 14 }) {
  return (
    <View className='justify-center' style={{ height: height + 8 }}>
      <View className='flex-row overflow-hidden rounded-full' style={{ height }}>
        {day.bands.map(({ phase, from, until }) => (
          <View key={from} style={{ flex: until - from, backgroundColor: colors.band[phase] }} />
        ))}
        {/* The night band would otherwise vanish against a night sky. */}
        <View className='absolute inset-0 rounded-full border border-frost' />
      </View>
      {Boolean(at) && (
        <View
          className='absolute -ml-[2.5px] h-full w-[5px] rounded-full border border-ground bg-ink'
          style={{ left: `${100 * shareOf(at, day.from, day.until)}%` }}
        />
      )}
    </View>
  )
}
