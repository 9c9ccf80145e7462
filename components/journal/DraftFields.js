import { useTranslation } from 'react-i18next'

import { noteLength } from '../../utils/journal/draft'
import { MOST_NOTE_CHARACTERS } from '../../utils/journal/entry'
import Field from '../Field'
import FieldError from '../FieldError'
import RatingField from './RatingField'
import ShotFields from './ShotFields'

/** Everything in the editor under the photo. `faults` names the fields that need putting right. */
export default function DraftFields({ draft, faults, noteRef, onChange }) {
  const { t } = useTranslation()
  const length = noteLength(draft.note)
  const errorFor = (field) =>
    faults.includes(field) && <FieldError>{t(`journal.editor.fault.${field}`)}</FieldError>

  return (
    <>
      <RatingField rating={draft.rating} onChange={(rating) => onChange({ rating })} />
      {errorFor('rating')}
      <ShotFields draft={draft} onChange={onChange} />
      {errorFor('place')}
      {errorFor('date')}
      {/* A `maxLength` would cut the end off a pasted note without a word. */}
      <Field
        ref={noteRef}
        label={t('journal.editor.note')}
        placeholder={t('journal.editor.notePlaceholder')}
        multiline
        value={draft.note}
        onChangeText={(note) => onChange({ note })}
        hint={`${length} / ${MOST_NOTE_CHARACTERS}`}
        error={
          length > MOST_NOTE_CHARACTERS &&
          t('journal.editor.fault.note', { most: MOST_NOTE_CHARACTERS, length })
        }
        className='pt-2'
      />
    </>
  )
}
