import { useTranslation } from 'react-i18next'

import EntryForm from '../components/journal/EntryForm'
import EntryGone from '../components/journal/EntryGone'
import Screen from '../components/Screen'
import useEntry from '../hooks/useEntry'

/** Edits the entry `{ entryId }` or, without one, makes a new one. Search adds a `place`. */
export default function EntryEditorScreen({ route }) {
  const { t } = useTranslation()
  const { entryId, place } = route.params ?? {}
  const entry = useEntry(entryId)

  if (entryId && !entry) return <EntryGone />

  return (
    <Screen title={t(entry ? 'journal.editor.editTitle' : 'journal.editor.newTitle')} exit='close'>
      <EntryForm entry={entry} foundPlace={place} />
    </Screen>
  )
}
