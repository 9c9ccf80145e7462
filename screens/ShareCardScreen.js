import EntryGone from '../components/journal/EntryGone'
import DayStudio from '../components/share/DayStudio'
import EntryStudio from '../components/share/EntryStudio'
import useActivePlace from '../hooks/useActivePlace'
import useEntry from '../hooks/useEntry'

/** Takes `{ entryId }`, or `{ date }` for that day at the active place. */
export default function ShareCardScreen({ route }) {
  const { entryId, date } = route.params
  const entry = useEntry(entryId)
  const place = useActivePlace()

  if (date) return <DayStudio place={place} date={date} />
  return entry ? <EntryStudio entry={entry} /> : <EntryGone />
}
