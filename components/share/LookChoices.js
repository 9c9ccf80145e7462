import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CARD_PIXELS } from '../../utils/journal/card'
import Segments from '../Segments'
import { TEMPLATES } from './templates'

/** Picks a card's template and shape. Its children sit beside the shapes. */
export default function LookChoices({ look, onChange, children }) {
  const { t } = useTranslation()
  const choiceOf = (group, table) => ({
    label: t(`share.${group}.title`),
    options: Object.keys(table).map((value) => ({ value, label: t(`share.${group}.${value}`) })),
  })

  return (
    <>
      <Segments
        {...choiceOf('templates', TEMPLATES)}
        value={look.template}
        onChange={(template) => onChange({ ...look, template })}
      />
      <View className='flex-row gap-2'>
        <View className='flex-1'>
          <Segments
            {...choiceOf('shapes', CARD_PIXELS)}
            value={look.shape}
            onChange={(shape) => onChange({ ...look, shape })}
          />
        </View>
        {children && <View className='flex-1'>{children}</View>}
      </View>
    </>
  )
}
