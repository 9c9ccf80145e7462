import { useState } from 'react'

import useFormat from './useFormat'
import { usePlaces } from '../stores/places'
import { MOST_CHARACTERS, readSpotForm, spreadPosition } from '../utils/places/spotForm'

/** A Spot's form, starting from a `draft`. `read()` gives its values, or shows what is wrong. */
export default function useSpotForm({ spot, draft, onChange }) {
  const { t, language } = useFormat()
  const [form, setForm] = useState(draft)
  const [problems, setProblems] = useState({})

  function change(field, text) {
    const typed = { ...form, [field]: text }
    const isCoordinate = field === 'lat' || field === 'lon'
    const isPasted = Math.abs(text.length - form[field].length) > 1
    const changed = isCoordinate && isPasted ? spreadPosition(typed, field, language) : typed

    setForm(changed)
    setProblems({ ...problems, ...(isCoordinate ? { lat: null, lon: null } : { [field]: null }) })
    onChange(changed)
  }

  function fieldProps(field) {
    const problem = problems[field]
    return {
      label: t(`spots.form.${field}`),
      placeholder: t(`spots.example.${field}`),
      value: form[field],
      error: problem && t(`spots.problem.${problem}`, { most: MOST_CHARACTERS[field] }),
      onChangeText: (text) => change(field, text),
    }
  }

  function read() {
    const otherSpots = usePlaces.getState().spots.filter(({ id }) => id !== spot?.id)
    const result = readSpotForm(form, { otherSpots, language })
    setProblems(result.problems ?? {})
    return result.values
  }

  return { fieldProps, read }
}
