import { useEffect, useState } from 'react'

import useServices from './useServices'
import { usePlaces } from '../stores/places'
import { draftOf, emptyDraft, withPhoto } from '../utils/journal/draft'
import { withTown } from '../utils/places/place'

/** What the editor holds for an `entry`, null if it is new. Search sends back the `foundPlace`. */
export default function useEntryDraft(entry, foundPlace) {
  const { api } = useServices()
  const [first] = useState(() => (entry ? draftOf(entry) : emptyDraft(Date.now())))
  const [draft, setDraft] = useState(first)
  const [lastFound, setLastFound] = useState(foundPlace)
  const { place } = draft

  if (foundPlace !== lastFound) {
    setLastFound(foundPlace)
    if (foundPlace) setDraft({ ...draft, place: foundPlace, asksPlace: false })
  }

  useEffect(() => {
    if (!place?.needsTown) return

    function name(town) {
      setDraft((current) =>
        current.place === place ? { ...current, place: withTown(place, town) } : current
      )
    }
    // Offline, the saved entry gets its name later.
    api.nearestTown(place).then(name, () => {})
  }, [api, place])

  return {
    draft,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(first),
    change: (changes) => setDraft((current) => ({ ...current, ...changes })),
    setPhoto: (photo) =>
      setDraft((current) => withPhoto(current, photo, usePlaces.getState().spots)),
  }
}
