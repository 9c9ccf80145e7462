import { shallow } from 'zustand/shallow'

import createSavedStore from './createSavedStore'
import { scheduledIdsOf } from '../utils/alerts/changes'

export const useRules = createSavedStore({
  name: 'rules',
  version: 1,
  initial: {
    // utils/alerts/rule.js has their shape. One with a null `placeId` follows Here.
    rules: [],
    // When the phone was first found in a new zone with no new fix. Null while Here can be trusted.
    awaySince: null,
  },
})

function changeRules(change) {
  useRules.setState(({ rules }) => ({ rules: change(rules) }))
}

export function findRule(id) {
  return useRules.getState().rules.find((rule) => rule.id === id) ?? null
}

/** Adds a rule, or replaces the one with its id while keeping the record of what that has fired. */
export function saveRule(rule) {
  const before = findRule(rule.id)
  if (before) {
    const after = { ...rule, scheduledIds: before.scheduledIds }
    changeRules((rules) => rules.map((other) => (other === before ? after : other)))
  } else {
    changeRules((rules) => [...rules, rule])
  }
}

/** `restoreRule` undoes this with what it returns. */
export function removeRule(id) {
  const { rules } = useRules.getState()
  const index = rules.findIndex((rule) => rule.id === id)
  useRules.setState({ rules: rules.filter((rule) => rule.id !== id) })
  return { rule: rules[index], index }
}

export function restoreRule({ rule, index }) {
  changeRules((rules) => [...rules.slice(0, index), rule, ...rules.slice(index)])
}

export function setRulesEnabled(ids, enabled) {
  changeRules((rules) => rules.map((rule) => (ids.includes(rule.id) ? { ...rule, enabled } : rule)))
}

// The scheduler calls these two and also runs on every change, so they write only what differs.

export function recordScheduled(alerts, now) {
  const before = useRules.getState().rules
  const rules = before.map((rule) => {
    const scheduledIds = scheduledIdsOf(rule, alerts, now)
    return shallow(scheduledIds, rule.scheduledIds) ? rule : { ...rule, scheduledIds }
  })
  if (!shallow(rules, before)) useRules.setState({ rules })
}

export function recordAway(isAway, now) {
  const wasAway = useRules.getState().awaySince !== null
  if (isAway !== wasAway) useRules.setState({ awaySince: isAway ? now : null })
}
