import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import Reading from '../Reading'

const INPUTS = ['highCloud', 'midCloud', 'lowCloud', 'visibilityM', 'humidity']

/** The five readings that a score is made from. */
export default function SkyReadings({ conditions }) {
  const { t } = useTranslation()
  const format = useFormat()

  function valueOf(input) {
    const value = conditions[input]
    if (value === null) return '–'
    return input === 'visibilityM' ? format.distance(value) : format.percent(value)
  }

  return (
    <View className='flex-row flex-wrap justify-around gap-x-1 gap-y-2 border-t border-line pt-2.5'>
      {INPUTS.map((input) => (
        <Reading
          key={input}
          label={t(`sky.input.${input}`)}
          value={valueOf(input)}
          className='items-center'
        />
      ))}
    </View>
  )
}
