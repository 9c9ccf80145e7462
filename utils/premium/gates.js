/** Everything that premium unlocks, with how many of each a free user may have. */
export const FREE_ALLOWANCE = {
  week: 0,
  widgets: 0,
  shadowMap: 0,
  sunPath: 0,
  spots: 3,
  minScore: 0,
  insights: 0,
}

export const GATED_FEATURES = Object.keys(FREE_ALLOWANCE)

/** Whether the user may open a feature, or add one more to the `count` that they have. */
export function isUnlocked(feature, { isPremium, count = 0 }) {
  return isPremium || count < FREE_ALLOWANCE[feature]
}
