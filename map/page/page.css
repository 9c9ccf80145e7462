@import 'maplibre-gl/dist/maplibre-gl.css';

/* The colour variables are the app's own, which index.js sets. */

@font-face {
  font-family: Outfit;
  src: url('@expo-google-fonts/outfit/500Medium/Outfit_500Medium.ttf');
}

html {
  color-scheme: dark;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

#map {
  position: fixed;
  inset: 0;
  background: var(--ground);
}

.dial {
  /* Leaves room for a label on either side, and for the app's controls above and below. */
  --radius: min(50vw - 82px, 15vh);
  width: calc(2 * var(--radius));
  height: calc(2 * var(--radius));
  pointer-events: none;
}

.dial svg {
  position: absolute;
  overflow: visible;
}

/* Keeps white lines in sight over sunlit roofs. */
.outlined {
  filter: drop-shadow(0 0 0.5px var(--ground)) drop-shadow(0 0 1px var(--ground));
}

.dial stop {
  stop-color: var(--action);
}

.rim {
  fill: none;
  stroke: var(--ink);
  stroke-opacity: 0.55;
}

.ticks {
  fill: none;
  stroke: var(--ink);
  stroke-opacity: 0.5;
  stroke-width: 5;
  stroke-dasharray: 0.5 14.5;
  stroke-dashoffset: 0.25;
}

.north {
  fill: var(--ink);
}

.disc {
  fill: var(--ink);
  stroke: var(--action);
  stroke-width: 2;
}

.daylight {
  fill: var(--action);
  fill-opacity: 0.14;
}

.arc {
  fill: none;
  stroke: var(--sunlight);
  stroke-width: 1.8;
  stroke-linecap: round;
}

.ray {
  stroke: var(--ink);
  stroke-width: 2.2;
}

.sun.down circle {
  fill: none;
}

.sun.down .disc {
  stroke: var(--sunlight);
  stroke-width: 1.5;
  stroke-dasharray: 2 2.4;
}

.pin,
.label {
  position: absolute;
  top: 50%;
  left: 50%;
}

.pin {
  width: 12px;
  height: 12px;
  margin: -9px;
  border: 3px solid var(--ink);
  border-radius: 50%;
  background: var(--ground);
  box-shadow: 0 0 0 5px var(--frost);
  pointer-events: auto;
}

.label {
  padding: 4px 8px;
  border: 1px solid var(--frost);
  border-radius: 12px;
  background: var(--ground);
  font:
    11px/14px Outfit,
    sans-serif;
  text-align: center;
  white-space: pre;
  transform: translate(-50%, -50%) rotate(var(--azimuth)) translateY(calc(-40px - var(--radius)))
    rotate(calc(-1 * var(--azimuth)));
}

.label::first-line {
  color: var(--ink);
  font-size: 14px;
  line-height: 17px;
}
