// The Shadow Map's colours. Each is a MapLibre expression of the sun's elevation, so that one
// number moves the whole town from night through blue and golden hour to day.

const PHASES = [
  { elevation: -10, land: '#34345e', road: '#4a4a7c', green: '#28384e', water: '#161c48' },
  { elevation: -4.5, land: '#5678d8', road: '#7898f0', green: '#416fae', water: '#2848b0' },
  { elevation: -2, land: '#b06c90', road: '#d08aa4', green: '#80687c', water: '#584c98' },
  { elevation: 0.5, land: '#f08a5c', road: '#ffab7a', green: '#bd8248', water: '#86608c' },
  { elevation: 6, land: '#f5b562', road: '#ffd48c', green: '#bfa84c', water: '#66789e' },
  { elevation: 14, land: '#ebcb98', road: '#fde7bd', green: '#adb56c', water: '#5c8db8' },
  { elevation: 28, land: '#dbcdb0', road: '#faf1dc', green: '#9fbd88', water: '#62a2d2' },
]

// On the buildings, as pairs of an elevation and a colour. The two lights add up where both fall.
const SUNLIGHT = [0, '#ff7018', 6, '#ffa818', 14, '#ffd060', 28, '#fff0b0', 60, '#a09c70']
const SKYLIGHT = [-10, '#26264e', -4.5, '#34489c', -2, '#54447e', 2, '#7c628c', 14, '#8686a8']
// From straight above once the sun is down, so that roofs still stand out from walls.
const AFTERGLOW = '#282844'

// A lower light would leave sunlit roofs darker than the sunlit ground beside them.
const LOWEST_LIGHT_DEG = 22

/** What lies over the ground where the sun does not reach: the blue of light from the sky alone. */
export const SHADE = { rgb: [20, 18, 88], opacity: 0.68 }

const byElevation = (stops) => ['interpolate', ['linear'], ['global-state', 'elevation'], ...stops]
const surface = (name) => byElevation(PHASES.flatMap((phase) => [phase.elevation, phase[name]]))
const whileSunIsUp = (value, otherwise) => ['case', ['global-state', 'isUp'], value, otherwise]

export const DAYLIT_PALETTE = {
  water: surface('water'),
  land: surface('land'),
  green: surface('green'),
  sand: surface('road'),
  path: surface('road'),
  road: surface('road'),
  mainRoad: surface('road'),
  label: '#ffffff',
  halo: `rgba(${SHADE.rgb},0.8)`,
}

export const NIGHTFALL_LAYER = {
  id: 'nightfall',
  type: 'background',
  paint: {
    'background-color': `rgb(${SHADE.rgb})`,
    'background-opacity': whileSunIsUp(0, SHADE.opacity),
  },
}

export const LIGHT = {
  anchor: 'map',
  position: ['global-state', 'lightPosition'],
  color: whileSunIsUp(byElevation(SUNLIGHT), AFTERGLOW),
  intensity: 0.75,
  'ambient-color': byElevation(SKYLIGHT),
  'ambient-intensity': 1,
}

/** The global state that the expressions above read. */
export function daylightState({ azimuth, elevation, isUp }) {
  const fromOverhead = isUp ? 90 - Math.max(elevation, LOWEST_LIGHT_DEG) : 0
  return { elevation, isUp, lightPosition: [1, azimuth, fromOverhead] }
}
