export const collectionOf = (features) => ({ type: 'FeatureCollection', features })

export const emptySource = () => ({ type: 'geojson', data: collectionOf([]) })

export function pointFeature({ lat, lon }, properties) {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } }
}

export function lineFeature(coordinates, properties) {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }
}
