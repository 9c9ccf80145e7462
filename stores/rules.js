import createSavedStore from './createSavedStore'

/** The alert rules. One with a null `placeId` follows Here. */
export const useRules = createSavedStore({ name: 'rules', version: 1, initial: { rules: [] } })

export function setRulesEnabled(ids, enabled) {
  useRules.setState(({ rules }) => ({
    rules: rules.map((rule) => (ids.includes(rule.id) ? { ...rule, enabled } : rule)),
  }))
}
