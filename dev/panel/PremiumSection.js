import { useState } from 'react'

import ListRow from '../../components/ListRow'
import RowGroup from '../../components/RowGroup'
import Segments from '../../components/Segments'
import Toggle from '../../components/Toggle'
import useIsPremium from '../../hooks/useIsPremium'
import { entitlementTo } from '../../test/fakes/billing'
import { FREE } from '../../utils/premium/entitlement'
import { PRODUCT_IDS } from '../../utils/premium/products'

const OUTCOMES = [
  { value: 'purchased', label: 'Paid' },
  { value: 'pending', label: 'Pending' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'refused', label: 'Refused' },
]

/** Turns premium on and off, and sets how the fake store behaves. */
export default function PremiumSection({ services: { billing } }) {
  const isPremium = useIsPremium()
  const [store, setStore] = useState({ isOnline: billing.isOnline, outcome: billing.outcome })

  function changeStore(changes) {
    Object.assign(billing, changes)
    setStore({ ...store, ...changes })
  }

  return (
    <RowGroup title='Fake store' note='The last row sets how a purchase ends.'>
      <ListRow label='Premium'>
        <Toggle
          label='Premium'
          isOn={isPremium}
          disabled={!store.isOnline}
          onChange={(isOn) => billing.change(isOn ? entitlementTo(PRODUCT_IDS.yearly) : FREE)}
        />
      </ListRow>
      <ListRow label='Store can be reached'>
        <Toggle
          label='Store can be reached'
          isOn={store.isOnline}
          onChange={(isOnline) => changeStore({ isOnline })}
        />
      </ListRow>
      <Segments
        label='How a purchase ends'
        options={OUTCOMES}
        value={store.outcome}
        onChange={(outcome) => changeStore({ outcome })}
      />
    </RowGroup>
  )
}
