import { selectActivePlace, usePlaces } from '../stores/places'

/** Where the phone is taken to be: Here or, for a phone that has never had one, the active place. */
export default function useStandingPlace() {
  return usePlaces((places) => places.here ?? selectActivePlace(places))
}
