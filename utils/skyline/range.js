// The ground that makes a horizon. Nearer than this, a survey's grid is too coarse to trust.
export const NEAREST_GROUND_M = 1000
// Beyond this, it takes a mountain 350 m higher than the place to add one degree.
export const FURTHEST_GROUND_M = 20000
