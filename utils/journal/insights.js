import { byMonth, groupBy } from './groups.js'
import { addMonths } from './months.js'
import { positionKey, roughPosition } from '../places/geometry.js'
import { LABEL_FLOORS, scoreLabel } from '../sky/score.js'

const MONTHS_A_YEAR = 12
const LABELS = Object.keys(LABEL_FLOORS).reverse()
// Scores this close share a dot, which keeps the chart readable however many entries there are.
const SCORE_STEP = 5

function average(values) {
  if (values.length === 0) return null
  return values.reduce((sum, value) => sum + value, 0) / values.length
}

const averageRating = (entries) => average(entries.map(({ rating }) => rating))
const averageScore = (entries) => average(entries.map(({ sky }) => sky.score))

/** Runs of twelve `{ month, count }`, from the one that ends with the newest entry backwards. */
function countsByYear(entries) {
  const groups = byMonth(entries)
  const months = [...groups.keys()].sort()
  const counted = (month) => ({ month, count: groups.get(month)?.length ?? 0 })

  const years = []
  for (let last = months.at(-1); last >= months[0]; last = addMonths(last, -MONTHS_A_YEAR)) {
    const first = addMonths(last, 1 - MONTHS_A_YEAR)
    years.push(Array.from({ length: MONTHS_A_YEAR }, (_, step) => counted(addMonths(first, step))))
  }
  return years
}

// The zone tells Paris in France from Paris in Texas.
function placeKey({ place }) {
  return place.name ? `${place.name} ${place.timezone}` : positionKey(roughPosition(place))
}

/** Most used first. */
function places(entries) {
  return [...groupBy(entries, placeKey)]
    .map(([key, group]) => ({
      key,
      newest: group[0],
      count: group.length,
      averageRating: averageRating(group),
    }))
    .sort((a, b) => b.count - a.count || b.averageRating - a.averageRating)
}

function dots(scored) {
  const cellOf = ({ rating, sky }) =>
    `${rating} ${Math.floor(sky.score / SCORE_STEP)} ${Boolean(sky.hidden)}`
  return [...groupBy(scored, cellOf)].map(([key, group]) => ({
    key,
    score: averageScore(group),
    rating: group[0].rating,
    label: scoreLabel(group[0].sky.score),
    isHidden: Boolean(group[0].sky.hidden),
    count: group.length,
  }))
}

// A hidden sky's label was never a promise, so it counts under none.
function ratingsByLabel(scored) {
  const inSight = scored.filter(({ sky }) => !sky.hidden)
  const groups = groupBy(inSight, ({ sky }) => scoreLabel(sky.score))
  return LABELS.map((label) => ({ label, averageRating: averageRating(groups.get(label) ?? []) }))
}

/** Everything that Insights shows. An average of nothing is null. */
export function insightsOf(entries) {
  const scored = entries.filter(({ sky }) => sky)

  return {
    count: entries.length,
    averageRating: averageRating(entries),
    years: countsByYear(entries),
    places: places(entries),
    forecast: { count: scored.length, dots: dots(scored), labels: ratingsByLabel(scored) },
  }
}
