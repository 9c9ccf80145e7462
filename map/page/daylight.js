// The Shadow Map's colours. Each is a MapLibre expression of the sun's elevation, so that one
// number moves the whole town from night through blue and golden hour to day.

const PHASES = [
  { elevation: -10, land: '#34345e', road: '#4a4a7c', green: '#28384e', water: '#161c48' },
  { elevation: -4.5, land: '#5678d8', road: '#7898f0', green: '#416fae', water: '#2848b0' },
  { elevation: -2, land: '#b06c90', road: '#d08aa4', green: '#80687c', water: '#584c98' },
  { elevation: 0.5, land: '#f08a5c', road: '#ffab7a', green: '#bd8248', water: '#86608c' },
  { elevation: 6, land: '#f5b562', road: '#ffd48c', green: '#bfa84c', water: '#66789e' },
  { elevation: 14, land: '#ebcb98', road: '#fde7bd', green: '#adb56c', water: '#5c8db8' },
  { elevation: 28, land: '#dcd6c8', road: '#f7f3ea', green: '#9fbd88', water: '#62a2d2' },
]
const SUNLIGHT = [0, '#ff7030', 6, '#ffa030', 14, '#ffc670', 28, '#d8c49c', 60, '#a09880']
const SKYLIGHT = [-10, '#2c2c54', -4.5, '#3f56a8', -2, '#64508c', 2, '#8c6c98', 14, '#9488ac']

/** What lies over the ground where the sun does not reach: the blue of light from the sky alone. */
export const SHADE = { rgb: [22, 20, 64], opacity: 0.62 }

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
  color: whileSunIsUp(byElevation(SUNLIGHT), '#000000'),
  intensity: 0.75,
  'ambient-color': byElevation(SKYLIGHT),
  'ambient-intensity': 1,
}

/** The global state that the expressions above read. */
export function daylightState({ azimuth, elevation, isUp }) {
  return { elevation, isUp, lightPosition: [1, azimuth, 90 - elevation] }
}
