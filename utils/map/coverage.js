import { clamp } from '../numbers.js'

// The last zoom that each source has tiles for. Closer in, those tiles are enlarged.
export const WORLD_MAX_ZOOM = 6
export const STREETS_MAX_ZOOM = 15

// Further out than this, the bundled world is detailed enough.
export const STREETS_MIN_ZOOM = 10

// A Mercator map cannot reach the poles, and ends at this latitude.
const MAP_EDGE_DEG = 85

export const onTheMap = (latitude) => clamp(latitude, -MAP_EDGE_DEG, MAP_EDGE_DEG)
