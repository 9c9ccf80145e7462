import { useEffect, useState } from 'react'

import useServices from './useServices'
import importPhoto from '../jobs/importPhoto'
import { usePlaces } from '../stores/places'
import { draftOf, editsBetween, emptyDraft, withPhoto } from '../utils/journal/draft'
import { withTown } from '../utils/places/place'

/** What the editor holds for an `entry`, null if it is new. Search sends back the `foundPlace`. */
export default function useEntryDraft(entry, foundPlace) {
  const services = useServices()
  const { api, photos } = services
  const [first] = useState(() => (entry ? draftOf(entry) : emptyDraft(Date.now())))
  const [draft, setDraft] = useState(first)
  const [lastFound, setLastFound] = useState(foundPlace)
  const [photoStatus, setPhotoStatus] = useState('ok')
  const { place, photoUri } = draft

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

  // A saved entry has its own copy by the time that the editor closes.
  useEffect(() => (photoUri ? () => photos.discard(photoUri) : undefined), [photos, photoUri])

  async function pickPhoto(source) {
    setPhotoStatus('preparing')
    const photo = await importPhoto(services, source)
    setPhotoStatus(photo.status)
    if (photo.status !== 'ok') return
    setDraft((current) => withPhoto(current, photo, usePlaces.getState().spots))
  }

  return {
    draft,
    edits: editsBetween(first, draft),
    change: (changes) => setDraft((current) => ({ ...current, ...changes })),
    photoStatus,
    pickPhoto,
  }
}
