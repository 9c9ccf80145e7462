// The words for the sky that Today, the widgets and the alerts share.

import { daysBetween } from '../time/dates.js'

/** "82 Great" */
export function scoreText(sky, { t }) {
  return `${sky.score} ${t(`sky.label.${sky.label}`)}`
}

/** "Worth going out" */
export function answerText(sky, { t }) {
  if (sky.hidden) return t('sky.answer.hidden')
  return t(sky.isWorthIt ? 'sky.answer.yes' : 'sky.answer.no')
}

/** The score for a screen reader, with what hides it. */
export function spokenScoreText(sky, { t }) {
  if (!sky) return t('sky.notYet')
  const score = t('sky.spoken', { score: sky.score, label: t(`sky.label.${sky.label}`) })
  return sky.hidden ? `${score}, ${t(`sky.hidden.${sky.hidden}`)}` : score
}

/** "Tonight" or "Tomorrow morning". An evening that runs past midnight is still tonight. */
export function outingText({ date, side }, today, { t }) {
  return t(`sky.outing.${daysBetween(today, date) > 0 ? 'tomorrow' : 'today'}.${side}`)
}
