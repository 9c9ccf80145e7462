import { selectActivePlace, usePlaces } from '../stores/places'

/** The place that Today, Map and Week show. Null until there is one. */
export default function useActivePlace() {
  return usePlaces(selectActivePlace)
}
