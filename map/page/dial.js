// The dial around the pin is the sky seen from above: its rim is the horizon and its middle is
// straight overhead. It keeps its size on the screen at every zoom.

import { Marker } from 'maplibre-gl'

import { RADIANS_PER_DEGREE } from '../../utils/numbers'

// In the units of the drawing.
const RIM = 100

const dial = document.createElement('div')
dial.className = 'dial'
dial.innerHTML = `
  <svg viewBox="-100 -100 200 200" class="outlined">
    <circle class="rim" r="100"/>
    <circle class="ticks" r="97.5" pathLength="360"/>
    <path class="north" d="M0 -111l5 9h-10z"/>
    <polyline class="ray"/>
  </svg>
  <svg viewBox="-100 -100 200 200">
    <radialGradient id="glow">
      <stop stop-opacity="0.9"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <polygon class="daylight"/>
    <polyline class="arc"/>
    <g class="sun"><circle r="24" fill="url(#glow)"/><circle class="disc" r="7"/></g>
  </svg>
  <div class="labels"></div>
  <div class="pin"></div>`

const part = (name) => dial.querySelector(`.${name}`)
// The pin has no direction from itself, so it cannot be a landmark.
part('pin').addEventListener('click', (event) => event.stopPropagation())

const marker = new Marker({ element: dial, pitchAlignment: 'map', rotationAlignment: 'map' })

function pointOf({ azimuth, elevation }) {
  const radius = RIM * (1 - Math.max(elevation, 0) / 90)
  const angle = azimuth * RADIANS_PER_DEGREE
  return `${radius * Math.sin(angle)},${-radius * Math.cos(angle)}`
}

export function moveDial(map, { focus }) {
  marker.setLngLat(focus).addTo(map)
}

export function drawDialSun(sun) {
  part('sun').setAttribute('transform', `translate(${pointOf(sun)})`)
  part('ray').setAttribute('points', sun.isUp ? `0,0 ${pointOf(sun)}` : '')
  part('sun').classList.toggle('down', !sun.isUp)
}

export function drawDialArc(positions) {
  const points = positions.map(pointOf).join(' ')
  part('arc').setAttribute('points', points)
  part('daylight').setAttribute('points', `0,0 ${points}`)
}

export function showDialLabels(areShown) {
  part('labels').hidden = !areShown
}

function labelOf({ text, azimuth, colour }) {
  const label = document.createElement('div')
  label.className = 'label'
  label.textContent = text
  label.style.color = colour
  label.style.setProperty('--azimuth', `${azimuth}deg`)
  return label
}

export function drawDialLabels(labels) {
  part('labels').replaceChildren(...labels.map(labelOf))
}
