import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useServices from '../../hooks/useServices'
import useSite from '../../hooks/useSite'
import { cardOfEntry } from '../../utils/journal/card'
import Text from '../Text'
import Toggle from '../Toggle'
import CardStudio from './CardStudio'

/** The card of a journal entry, with or without its photo. */
export default function EntryStudio({ entry }) {
  const { t } = useTranslation()
  const { photos } = useServices()
  const site = useSite(entry.place)
  const [wantsPhoto, setWantsPhoto] = useState(true)
  const path = entry.localPhotoUri

  return (
    <CardStudio
      card={cardOfEntry(entry, site)}
      photoUri={path && wantsPhoto ? photos.uri(path) : null}
    >
      {path && (
        <View className='grow flex-row items-center justify-between rounded-control bg-panel px-3'>
          <Text variant='caption' className='font-semibold' aria-hidden>
            {t('share.withPhoto')}
          </Text>
          <View>
            <Toggle label={t('share.withPhoto')} isOn={wantsPhoto} onChange={setWantsPhoto} />
          </View>
        </View>
      )}
    </CardStudio>
  )
}
