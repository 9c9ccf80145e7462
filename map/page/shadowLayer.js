// On level ground, a wall's shadow is a parallelogram. One side is the foot of the wall. The
// opposite side is its top, pushed away from the sun by height / tan(elevation). A building's shadow
// is those of all its walls together, courtyard walls included, which holds for any footprint.
//
// The walls go to the GPU once, each corner with its height. The shader does the pushing, so moving
// the sun changes two uniforms. The stencil lets each pixel be shaded once, so overlaps are no darker.

import { MercatorCoordinate } from 'maplibre-gl'

import { SHADE } from './daylight'
import { LONGEST_SHADOW_M } from '../../utils/map/buildings'
import { RADIANS_PER_DEGREE } from '../../utils/numbers'

// The sun's upper edge still shines when its centre is level or just below.
const LOWEST_SUN_DEG = 0.1

const VERTEX_SHADER = `#version 300 es
  uniform mat4 metresToScreen;
  uniform vec2 towardsSun;
  uniform float sunSlope;
  layout(location = 0) in vec3 corner; // Metres east, north and up.
  void main() {
    float reach = min(corner.z / sunSlope, float(${LONGEST_SHADOW_M}));
    gl_Position = metresToScreen * vec4(corner.xy - towardsSun * reach, 0, 1);
  }`

const FRAGMENT_SHADER = `#version 300 es
  precision mediump float;
  out vec4 colour;
  void main() {
    colour = vec4(vec3(${SHADE.rgb}) / 255.0, 1) * ${SHADE.opacity};
  }`

function linkProgram(gl) {
  const program = gl.createProgram()
  function attach(type, source) {
    const shader = gl.createShader(type)
    gl.shaderSource(shader, source)
    gl.compileShader(shader)
    gl.attachShader(program, shader)
  }
  attach(gl.VERTEX_SHADER, VERTEX_SHADER)
  attach(gl.FRAGMENT_SHADER, FRAGMENT_SHADER)
  gl.linkProgram(program)
  return program
}

/** Two triangles for each wall, in metres from `origin`: a GPU's floats are too coarse for the globe. */
function wallCorners(buildings, origin) {
  const metre = origin.meterInMercatorCoordinateUnits()
  function inMetres(position) {
    const { x, y } = MercatorCoordinate.fromLngLat(position)
    return [(x - origin.x) / metre, (origin.y - y) / metre]
  }

  const corners = []
  for (const { geometry, properties } of buildings) {
    const top = properties.heightM
    const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat()
    for (const ring of rings.map((positions) => positions.map(inMetres))) {
      for (let index = 1; index < ring.length; index++) {
        const [left, right] = [ring[index - 1], ring[index]]
        corners.push(...left, 0, ...right, 0, ...left, top)
        corners.push(...left, top, ...right, 0, ...right, top)
      }
    }
  }
  return new Float32Array(corners)
}

/** A MapLibre custom layer. */
export class ShadowLayer {
  id = 'shadows'
  type = 'custom'
  cornerCount = 0
  sun = { isUp: false }

  onAdd(map, gl) {
    this.gl = gl
    this.program = linkProgram(gl)
    this.buffer = gl.createBuffer()
  }

  setBuildings(buildings, nearbyPosition) {
    this.origin = MercatorCoordinate.fromLngLat(nearbyPosition)
    const corners = wallCorners(buildings, this.origin)
    this.cornerCount = corners.length / 3
    this.gl.bindBuffer(this.gl.ARRAY_BUFFER, this.buffer)
    this.gl.bufferData(this.gl.ARRAY_BUFFER, corners, this.gl.STATIC_DRAW)
  }

  render(gl, { defaultProjectionData }) {
    if (!this.sun.isUp || this.cornerCount === 0) return

    const metre = this.origin.meterInMercatorCoordinateUnits()
    const metresToScreen = new DOMMatrix([...defaultProjectionData.mainMatrix])
      .translate(this.origin.x, this.origin.y)
      .scale(metre, -metre)
    const azimuth = this.sun.azimuth * RADIANS_PER_DEGREE
    const elevation = Math.max(this.sun.elevation, LOWEST_SUN_DEG) * RADIANS_PER_DEGREE
    const uniform = (name) => gl.getUniformLocation(this.program, name)

    gl.useProgram(this.program)
    gl.uniformMatrix4fv(uniform('metresToScreen'), false, metresToScreen.toFloat32Array())
    gl.uniform2f(uniform('towardsSun'), Math.sin(azimuth), Math.cos(azimuth))
    gl.uniform1f(uniform('sunSlope'), Math.tan(elevation))

    gl.enable(gl.STENCIL_TEST)
    gl.stencilMask(0xff)
    gl.clear(gl.STENCIL_BUFFER_BIT)
    gl.stencilFunc(gl.EQUAL, 0, 0xff)
    gl.stencilOp(gl.KEEP, gl.KEEP, gl.INVERT)

    gl.bindBuffer(gl.ARRAY_BUFFER, this.buffer)
    gl.enableVertexAttribArray(0)
    gl.vertexAttribPointer(0, 3, gl.FLOAT, false, 0, 0)
    gl.drawArrays(gl.TRIANGLES, 0, this.cornerCount)
  }
}
