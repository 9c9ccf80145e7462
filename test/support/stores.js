import { SAVED_STORES } from '../../stores'
import { useForecastRequests } from '../../stores/forecastRequests'
import { journal } from '../../stores/journal'
import { useLocating } from '../../stores/locating'
import { usePlan } from '../../stores/plan'
import { useToast } from '../../stores/toast'

/** Leaves the stores as a new launch would find them: only what was saved survives. */
export async function reloadStores() {
  for (const store of [useForecastRequests, useLocating, usePlan, useToast]) {
    store.setState(store.getInitialState(), true)
  }
  await Promise.all(SAVED_STORES.map((store) => store.persist.rehydrate()))
  await journal.reload()
}
