import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { shallow } from 'zustand/shallow'

import FormSheet from './FormSheet'
import SpotForm from './SpotForm'
import { addSpot, replaceSpot } from '../../stores/spots'
import { showToast } from '../../stores/toast'
import { editedSpot, EMPTY_FORM, formOf, placeFromForm } from '../../utils/places/spotForm'

/** Edits a Spot's name, note and coordinates. With no `spot`, it makes a new one. */
export default function SpotSheet({ spot, onClose }) {
  const { t } = useTranslation()
  const untouched = spot ? formOf(spot) : EMPTY_FORM
  const [draft, setDraft] = useState(untouched)

  function save(values) {
    if (spot) replaceSpot(editedSpot(spot, values))
    else addSpot(placeFromForm(values))
    showToast({ message: t('spots.saved', { name: values.name }) })
    onClose()
  }

  return (
    <FormSheet
      title={spot ? t('spots.edit') : t('spots.add')}
      hasChanges={!shallow(draft, untouched)}
      onClose={onClose}
    >
      <SpotForm spot={spot} draft={draft} onChange={setDraft} onSave={save} />
    </FormSheet>
  )
}
