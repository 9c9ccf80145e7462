import { useState } from 'react'
import { I18nextProvider } from 'react-i18next'
import { Modal, ScrollView } from 'react-native'

import AlertsSection from './AlertsSection'
import GlanceSection from './GlanceSection'
import PremiumSection from './PremiumSection'
import Button from '../../components/Button'
import Text from '../../components/Text'
import { colors } from '../../components/theme'
import Touchable from '../../components/Touchable'
import i18n from '../../localization/i18n'

const TAB_LABEL = process.env.EXPO_PUBLIC_DEV_WEATHER === 'real' ? 'Dev' : 'Dev · sample weather'

/** A tab on the screen's edge that opens the developer's switches and read-outs. */
export default function DevPanel({ services }) {
  const [isOpen, setIsOpen] = useState(false)

  if (!isOpen) {
    return (
      <Touchable
        className='absolute right-0 top-[42%] h-44 w-4 items-center justify-center rounded-l-md bg-on'
        onPress={() => setIsOpen(true)}
      >
        <Text variant='label' color={colors.ground} className='w-44 -rotate-90 text-center'>
          {TAB_LABEL}
        </Text>
      </Touchable>
    )
  }

  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <I18nextProvider i18n={i18n}>
        <ScrollView className='bg-ground' contentContainerClassName='gap-2.5 px-4 py-16'>
          <Button kind='second' label='Close the dev panel' onPress={() => setIsOpen(false)} />
          <PremiumSection services={services} />
          <AlertsSection services={services} />
          <GlanceSection services={services} />
        </ScrollView>
      </I18nextProvider>
    </Modal>
  )
}
