import { useMemo } from 'react'

import ArcDrawing from './ArcDrawing'
import { shareOf } from '../../utils/numbers'
import { sunArc } from '../../utils/sun/arc'

// A point every five minutes, in which the sun turns about as far as the horizon's own step.
const STEPS = 288

/** The sun's height through a clock day, over the ridge, on the Timeline's own time axis. */
export default function SunArc({ site, day, at, height }) {
  const arc = useMemo(() => sunArc(site, day.date, STEPS), [site, day.date])
  const sun = { x: shareOf(at, day.from, day.until), y: arc.heightAt(at) }

  return <ArcDrawing arc={arc} sun={sun} height={height} />
}
