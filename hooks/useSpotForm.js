import { useState } from 'react'

import useFormat from './useFormat'
import { usePlaces } from '../stores/places'
import {
  EMPTY_FORM,
  formOf,
  MOST_CHARACTERS,
  readSpotForm,
  spreadPosition,
} from '../utils/places/spotForm'

/** The form for a Spot, or for a new one. `read()` gives its values, or shows what is wrong. */
export default function useSpotForm(spot) {
  const { t, language } = useFormat()
  const [initial] = useState(spot ? formOf(spot) : EMPTY_FORM)
  const [form, setForm] = useState(initial)
  const [problems, setProblems] = useState({})

  function change(field, text) {
    const typed = { ...form, [field]: text }
    const isCoordinate = field === 'lat' || field === 'lon'
    const isPasted = Math.abs(text.length - form[field].length) > 1

    setForm(isCoordinate && isPasted ? spreadPosition(typed, field, language) : typed)
    setProblems({ ...problems, ...(isCoordinate ? { lat: null, lon: null } : { [field]: null }) })
  }

  function fieldProps(field) {
    const problem = problems[field]
    return {
      label: t(`spots.form.${field}`),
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

  const hasChanges = Object.keys(form).some((field) => form[field] !== initial[field])
  return { fieldProps, read, hasChanges }
}
