// A check on the Shadow Map that shares none of its geometry. It sweeps no wall: it climbs from a
// point on the ground towards the sun, a hand's width at a time, and sees if it is ever indoors.

const STRIDE_M = 0.05
const RADIANS = Math.PI / 180

// A line going east from a point inside a footprint crosses an odd number of its edges.
export function isInside({ rings }, [x, y]) {
  let crossings = 0
  for (const ring of rings) {
    ring.forEach(([x1, y1], index) => {
      const [x2, y2] = ring.at(index - 1)
      if (y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) crossings += 1
    })
  }
  return crossings % 2 === 1
}

export function isShaded(building, [x, y], { azimuth, elevation }) {
  const [east, north] = [Math.sin(azimuth * RADIANS), Math.cos(azimuth * RADIANS)]
  const climb = Math.tan(elevation * RADIANS)

  for (let awayM = 0; awayM * climb < building.heightM; awayM += STRIDE_M) {
    if (isInside(building, [x + awayM * east, y + awayM * north])) return true
  }
  return false
}
