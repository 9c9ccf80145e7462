import { View } from 'react-native'

import ScoreRing from '../sky/ScoreRing'

/** A chance's score, faint once its light is over. The control around it says so aloud. */
export default function ChanceRing({ chance, size }) {
  return (
    <View className={chance.isOver ? 'opacity-50' : ''} aria-hidden>
      <ScoreRing sky={chance.sky} size={size} />
    </View>
  )
}
