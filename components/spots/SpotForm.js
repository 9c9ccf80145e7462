import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useSpotForm from '../../hooks/useSpotForm'
import Button from '../Button'
import Field from '../Field'
import Text from '../Text'
import { colors } from '../theme'

// A number pad has no minus on iOS, and on Android it strips the S or W from pasted text.
const COORDINATE_PROPS = {
  className: 'flex-1',
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
}

/** It holds its own text: props reach a sheet one render late, which would drop quick keystrokes. */
export default function SpotForm({ spot, draft, onChange, onSave }) {
  const { t } = useTranslation()
  const form = useSpotForm({ spot, draft, onChange })
  const field = (name) => ({ ...form.fieldProps(name), Input: BottomSheetTextInput })

  function save() {
    const values = form.read()
    if (values) onSave(values)
  }

  return (
    <>
      <Field {...field('name')} />
      <Field {...field('note')} multiline />
      <View className='flex-row gap-2.5'>
        <Field {...field('lat')} {...COORDINATE_PROPS} />
        <Field {...field('lon')} {...COORDINATE_PROPS} />
      </View>
      <Text variant='caption' color={colors.muted} className='px-1'>
        {t('spots.pasteHint')}
      </Text>
      <Button label={t('common.save')} onPress={save} />
    </>
  )
}
