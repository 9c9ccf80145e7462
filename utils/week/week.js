// A chance is one sunrise or sunset of the week: a sun event with its `place` and `isOver`.

import { compareSkies } from '../sky/verdict.js'
import { sunEvent } from '../sun/sunEvent.js'
import { nextOuting } from '../sun/sunNow.js'
import { datesFrom } from '../time/dates.js'

function chancesOf(site, dates, side, now) {
  const next = nextOuting(site.place, now, [side])

  return dates.map((date) => {
    const event = sunEvent(site, date, side)
    // The good light outlasts the event itself.
    const isOver = event.at !== null && event.at < now && date !== next?.date
    return { ...event, place: site.place, isOver }
  })
}

/** Each site's seven mornings (`am`) and seven evenings (`pm`), starting `today`. */
export function weeksAt(sites, today, now) {
  const dates = datesFrom(today, 7)
  return sites.map((site) => ({
    site,
    am: chancesOf(site, dates, 'am', now),
    pm: chancesOf(site, dates, 'pm', now),
  }))
}

// Of two equal skies the sooner wins, since its forecast is the surer.
function compareChances(a, b) {
  return compareSkies(a?.sky, b?.sky) || (a && b ? a.at - b.at : 0)
}

function bestChance(chances) {
  return chances
    .filter(({ sky, isOver }) => sky && !isOver)
    .reduce((best, chance) => (compareChances(chance, best) < 0 ? chance : best), null)
}

/** The best morning and evening still to come in any of these weeks. Null where none has a score. */
export function bestOf(weeks) {
  return {
    am: bestChance(weeks.flatMap((week) => week.am)),
    pm: bestChance(weeks.flatMap((week) => week.pm)),
  }
}

/** The weeks in the order of their best morning ('am') or evening ('pm'). */
export function bestFirst(weeks, side) {
  return weeks
    .map((week) => ({ week, best: bestChance(week[side]) }))
    .sort((a, b) => compareChances(a.best, b.best))
    .map(({ week }) => week)
}
