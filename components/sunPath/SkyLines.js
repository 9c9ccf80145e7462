import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia'
import { StyleSheet } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'

import { projectLines } from '../../utils/ar/projection'
import { colors, faded } from '../theme'

// From back to front.
const STROKES = {
  level: { color: faded(colors.ink, 0.75), widthPx: 1 },
  ridge: { color: faded(colors.sunlight, 0.9), widthPx: 1.2 },
  night: { color: faded(colors.ink, 0.6), widthPx: 2, dashes: [2, 8] },
  day: { color: colors.ink, widthPx: 3 },
  blue: { color: colors.band.blue, widthPx: 7 },
  golden: { color: colors.band.golden, widthPx: 7 },
}
// A dark edge keeps a line clear against a bright sky.
const CASING = { color: faded(colors.ground, 0.22), extraWidthPx: 2.5 }
// Skia refuses an empty path.
const NO_LINE = 'M0 0'

function SkyLine({ view, lines, color, widthPx, dashes }) {
  const path = useDerivedValue(() => (view.get() && projectLines(view.get(), lines)) || NO_LINE)
  const stroke = { path, style: 'stroke', strokeCap: 'round', strokeJoin: 'round' }
  const dashing = dashes && <DashPathEffect intervals={dashes} />

  return (
    <>
      <Path {...stroke} color={CASING.color} strokeWidth={widthPx + CASING.extraWidthPx}>
        {dashing}
      </Path>
      <Path {...stroke} color={color} strokeWidth={widthPx}>
        {dashing}
      </Path>
    </>
  )
}

/** Drawn by Skia, since an Svg of this size cannot be redrawn at every frame on Android. */
export default function SkyLines({ view, lines }) {
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      {Object.entries(STROKES).map(([name, stroke]) => (
        <SkyLine key={name} view={view} lines={lines[name]} {...stroke} />
      ))}
    </Canvas>
  )
}
