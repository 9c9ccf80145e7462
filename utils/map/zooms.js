// The last zoom that each source has tiles for. Closer in, those tiles are enlarged.
export const WORLD_MAX_ZOOM = 6
export const STREETS_MAX_ZOOM = 15

// Further out than this, the bundled world is detailed enough.
export const STREETS_MIN_ZOOM = 10
