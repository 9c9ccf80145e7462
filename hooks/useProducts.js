import { useEffect, useState } from 'react'

import useServices from './useServices'

const LOADING = { status: 'loading', products: [] }
const FAILED = { status: 'failed', products: [] }

/** What the app store sells. `status` is 'loading', 'done' or 'failed'. */
export default function useProducts() {
  const { billing } = useServices()
  const [offer, setOffer] = useState(LOADING)

  useEffect(() => {
    if (offer !== LOADING) return
    billing.getProducts().then(
      (products) => setOffer({ status: 'done', products }),
      () => setOffer(FAILED)
    )
  }, [billing, offer])

  return { ...offer, retry: () => setOffer(LOADING) }
}
