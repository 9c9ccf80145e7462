import { useEffect, useState } from 'react'

const LOADING = { status: 'loading', items: [] }
const FAILED = { status: 'failed', items: [] }

/** Loads a list once, and again on `retry`. `status` is 'loading', 'done' or 'failed'. */
export default function useLoadedList(load) {
  const [list, setList] = useState(LOADING)

  useEffect(() => {
    if (list !== LOADING) return
    load().then(
      (items) => setList({ status: 'done', items }),
      () => setList(FAILED)
    )
  }, [load, list])

  return { ...list, retry: () => setList(LOADING) }
}
