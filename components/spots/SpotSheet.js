import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import FormSheet from './FormSheet'
import useSpotForm from '../../hooks/useSpotForm'
import { addSpot, replaceSpot } from '../../stores/spots'
import { showToast } from '../../stores/toast'
import { editedSpot, placeFromForm } from '../../utils/places/spotForm'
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

/** Edits a Spot's name, note and coordinates. With no `spot`, it makes a new one. */
export default function SpotSheet({ spot, onClose }) {
  const { t } = useTranslation()
  const form = useSpotForm(spot)
  const field = (name) => ({
    ...form.fieldProps(name),
    placeholder: t(`spots.example.${name}`),
    Input: BottomSheetTextInput,
  })

  function save() {
    const values = form.read()
    if (!values) return

    if (spot) replaceSpot(editedSpot(spot, values))
    else addSpot(placeFromForm(values))
    showToast({ message: t('spots.saved', { name: values.name }) })
    onClose()
  }

  return (
    <FormSheet
      title={spot ? t('spots.edit') : t('spots.add')}
      hasChanges={form.hasChanges}
      onClose={onClose}
    >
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
    </FormSheet>
  )
}
