import { useTranslation } from 'react-i18next'

import { deleteSpot, restoreSpot } from '../stores/spots'
import { showToast } from '../stores/toast'
import { placeName } from '../utils/places/place'

/** Gives a function that deletes a Spot, says which alerts that turned off, and offers Undo. */
export default function useDeleteSpot() {
  const { t } = useTranslation()

  return function deleteWithUndo(spot) {
    const deleted = deleteSpot(spot.id)
    const count = deleted.ruleIds.length
    const slots = { name: placeName(spot), count }

    showToast({
      message: count === 0 ? t('spots.deleted', slots) : t('spots.deletedWithAlerts', slots),
      action: { label: t('common.undo'), onPress: () => restoreSpot(deleted) },
    })
  }
}
