/** A backend with the same `features` in every box, and `tiles` by path. It can change as it runs. */
export function fakeStreets({ features = [], tiles = {}, isOnline = true } = {}) {
  const reply = async (answer) =>
    streets.isOnline ? answer : Promise.reject(new Error('Network Error'))

  const streets = {
    features,
    isOnline,
    tile: jest.fn((path) => reply(tiles[path] ?? null)),
    buildings: jest.fn(() => reply(streets.features)),
  }
  return streets
}
