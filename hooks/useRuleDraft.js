import { randomUUID } from 'expo-crypto'
import { useState } from 'react'

import { usePlaces } from '../stores/places'
import { findRule } from '../stores/rules'
import { NEW_RULE, withPlace } from '../utils/alerts/rule'
import { HERE_ID } from '../utils/places/place'
import { spotAt } from '../utils/places/spot'

function openRule({ ruleId, phase = NEW_RULE.phase, placeId = HERE_ID }) {
  const { visited } = usePlaces.getState()
  return {
    opened: findRule(ruleId) ?? withPlace({ ...NEW_RULE, id: randomUUID(), phase }, placeId),
    visited: visited?.id === placeId ? visited : null,
  }
}

/**
 * The rule being edited, from a `ruleId` or, for a new one, a `phase` and a `placeId`. A place that
 * was only being looked at is given as `unsaved` until it becomes a Spot, which the rule then follows.
 */
export default function useRuleDraft(params = {}) {
  const [{ opened, visited }] = useState(() => openRule(params))
  const [draft, setDraft] = useState(opened)
  const isAtVisited = visited !== null && draft.placeId === visited.id
  const newSpot = usePlaces(({ spots }) => (isAtVisited ? spotAt(spots, visited) : null))

  return {
    rule: newSpot ? withPlace(draft, newSpot.id) : draft,
    opened,
    isNew: opened.id !== params.ruleId,
    unsaved: isAtVisited && !newSpot ? visited : null,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(opened),
    change: (changes) => setDraft((before) => ({ ...before, ...changes })),
  }
}
