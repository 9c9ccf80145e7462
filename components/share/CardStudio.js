import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useServices from '../../hooks/useServices'
import { showToast } from '../../stores/toast'
import { CARD_PIXELS } from '../../utils/journal/card'
import Button from '../Button'
import Footer from '../Footer'
import Screen from '../Screen'
import Card from './Card'
import CardPreview from './CardPreview'
import LookChoices from './LookChoices'

/** Previews a card, lets the user choose its look, and shares it. Its children are one more choice. */
export default function CardStudio({ card, photoUri = null, children }) {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const [choices, setChoices] = useState({ template: 'horizon', shape: 'story' })
  const [isPhotoLoading, setIsPhotoLoading] = useState(false)
  const [isSharing, setIsSharing] = useState(false)
  const fullSize = useRef(null)
  const look = { ...choices, photoUri }

  async function share() {
    setIsSharing(true)
    await sharing
      .shareView(fullSize.current, CARD_PIXELS[look.shape])
      .catch(() => showToast({ message: t('share.failed') }))
    setIsSharing(false)
  }

  return (
    <View className='flex-1 overflow-hidden'>
      {/* The preview is too small to export, so a full-size card lies hidden under the screen. */}
      <View className='absolute' aria-hidden>
        <Card
          ref={fullSize}
          card={card}
          look={look}
          testID='full-size-card'
          photoProps={{
            testID: 'card-photo',
            onLoadStart: () => setIsPhotoLoading(true),
            onLoadEnd: () => setIsPhotoLoading(false),
          }}
        />
      </View>
      <Screen title={t('share.title')} exit='close'>
        <View className='flex-1 px-4 pb-2.5'>
          <CardPreview card={card} look={look} />
        </View>
        <Footer>
          <LookChoices look={choices} onChange={setChoices}>
            {children}
          </LookChoices>
          <Button
            icon='share-outline'
            label={t('share.export')}
            isBusy={isSharing || (Boolean(photoUri) && isPhotoLoading)}
            onPress={share}
          />
        </Footer>
      </Screen>
    </View>
  )
}
