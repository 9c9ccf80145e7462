import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import useEntryDraft from '../../hooks/useEntryDraft'
import useLeaveGuard from '../../hooks/useLeaveGuard'
import useServices from '../../hooks/useServices'
import { addEntry, editEntry } from '../../jobs/entries'
import { useClock } from '../../stores/clock'
import { faultyFields } from '../../utils/journal/draft'
import Button from '../Button'
import Page from '../Page'
import DraftFields from './DraftFields'
import EntryPhoto from './EntryPhoto'
import FieldError from '../FieldError'
import Footer from '../Footer'
import PhotoField from './PhotoField'

/** Edits an `entry` or, with none, makes a new one. */
export default function EntryForm({ entry, foundPlace }) {
  const { t } = useTranslation()
  const services = useServices()
  const { now } = useClock()
  const { draft, edits, change, photoStatus, pickPhoto } = useEntryDraft(entry, foundPlace)
  const hasChanges = Object.keys(edits).length > 0
  const isPreparing = photoStatus === 'preparing'
  const leave = useLeaveGuard(hasChanges || isPreparing)
  const [status, setStatus] = useState('editing')
  const page = useRef(null)
  const note = useRef(null)

  const faults = faultyFields(draft, now)
  const shownFaults = status === 'refused' ? faults : []
  const faultNames = shownFaults.map((field) => t(`journal.editor.${field}`).toLowerCase())
  const keptPath = entry?.localPhotoUri
  const uri = draft.photoUri ?? (keptPath && services.photos.uri(keptPath))
  const isStarted = Boolean(entry ?? draft.photoUri)

  async function save() {
    if (faults.length > 0) return setStatus('refused')
    if (!hasChanges) return leave()

    setStatus('saving')
    const saving = entry ? editEntry(services, entry.id, edits) : addEntry(services, draft)
    await saving.then(leave, () => setStatus('failed'))
  }

  // The note comes last. The page shrinks when the keyboard opens, and grows with each new line.
  function keepNoteInView() {
    if (note.current?.isFocused()) page.current.scrollToEnd()
  }

  return (
    <>
      <Page ref={page} onLayout={keepNoteInView} onContentSizeChange={keepNoteInView}>
        {entry && !uri ? (
          <EntryPhoto entry={entry} />
        ) : (
          <PhotoField uri={uri} status={photoStatus} onPick={pickPhoto} />
        )}
        {isStarted && (
          <DraftFields draft={draft} faults={shownFaults} noteRef={note} onChange={change} />
        )}
      </Page>
      {isStarted && (
        <Footer>
          {status === 'failed' && <FieldError>{t('journal.editor.saveFailed')}</FieldError>}
          {shownFaults.length > 0 && (
            <FieldError>
              {t('journal.editor.unfinished', { fields: faultNames.join(', ') })}
            </FieldError>
          )}
          <Button
            label={t('common.save')}
            isBusy={status === 'saving'}
            disabled={isPreparing}
            onPress={save}
          />
        </Footer>
      )}
    </>
  )
}
