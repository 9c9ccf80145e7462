export const PHOTO_FOLDER = 'journal'
export const PHOTO_EDGE_PX = 3000
// Sharp in a grid of three across on the densest phone screens.
export const THUMBNAIL_EDGE_PX = 600

/** Relative to the documents folder, which iOS moves when the app is updated. */
export const photoPath = (photoId) => `${PHOTO_FOLDER}/${photoId}.jpg`

export const thumbnailPath = (path) => `thumbnails/${path}`

/** The size with its long edge at most `edgePx`. A smaller picture is not enlarged. */
export function sizeWithin({ width, height }, edgePx) {
  const scale = Math.min(edgePx / Math.max(width, height), 1)
  const scaled = (length) => Math.max(Math.round(length * scale), 1)
  return { width: scaled(width), height: scaled(height) }
}
