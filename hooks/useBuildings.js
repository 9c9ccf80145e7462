import { useEffect, useState } from 'react'

import useServices from './useServices'
import { boxToFetch, servesView } from '../utils/map/buildings'

/**
 * The buildings that can shade whichever view was last given to `showView`. `status` is 'loading',
 * 'done' or 'failed'. Those of the view before stay until new ones have come.
 */
export default function useBuildings() {
  const { streets } = useServices()
  const [box, setBox] = useState(null)
  const [buildings, setBuildings] = useState([])
  const [outcome, setOutcome] = useState({ box: null, status: 'loading' })

  useEffect(() => {
    if (!box) return undefined

    const request = new AbortController()
    function finish(loaded) {
      if (request.signal.aborted) return
      if (loaded) setBuildings(loaded)
      setOutcome({ box, status: loaded ? 'done' : 'failed' })
    }
    streets.buildings(box, request.signal).then(finish, () => finish(null))
    return () => request.abort()
  }, [streets, box])

  return {
    buildings,
    status: outcome.box === box ? outcome.status : 'loading',
    showView: (view) =>
      setBox((held) => (held && servesView(held, view) ? held : boxToFetch(view))),
    retry: () => setBox([...box]),
  }
}
