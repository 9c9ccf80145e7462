import { useTranslation } from 'react-i18next'

import EntryForm from '../components/journal/EntryForm'
import EntryGone from '../components/journal/EntryGone'
import Screen from '../components/Screen'
import useEntry from '../hooks/useEntry'

/** Edits the entry `{ entryId }` or, with no params, makes a new one. */
export default function EntryEditorScreen({ route }) {
  const { t } = useTranslation()
  const entryId = route.params?.entryId
  const entry = useEntry(entryId)

  if (entryId && !entry) return <EntryGone />

  return (
    <Screen title={t(entry ? 'journal.editor.editTitle' : 'journal.editor.newTitle')} exit='close'>
      <EntryForm entry={entry} />
    </Screen>
  )
}
