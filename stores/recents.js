import { usePlaces } from './places'

// About what fits above the keyboard.
const MOST_RECENTS = 8

export function rememberPlace(place) {
  usePlaces.setState(({ recents }) => ({
    recents: [place, ...recents.filter(({ id }) => id !== place.id)].slice(0, MOST_RECENTS),
  }))
}

export function clearRecents() {
  usePlaces.setState({ recents: [] })
}
