import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import NoPlace from '../components/places/NoPlace'
import LockedFeature from '../components/premium/LockedFeature'
import Screen from '../components/Screen'
import NoAccess from '../components/sunPath/NoAccess'
import Viewfinder from '../components/sunPath/Viewfinder'
import useGate from '../hooks/useGate'
import useIsForeground from '../hooks/useIsForeground'
import useStandingPlace from '../hooks/useStandingPlace'
import useSunPathAccess from '../hooks/useSunPathAccess'

/** The sun's path over the camera, where the phone stands. It may be given a `date`. */
export default function SunPathScreen({ navigation, route }) {
  const { t } = useTranslation()
  const place = useStandingPlace()
  const access = useSunPathAccess()
  const { isLocked } = useGate('sunPath')
  const isFocused = useIsFocused()
  const isForeground = useIsForeground()

  if (isLocked) {
    return (
      <Screen title={t('sunPath.title')} exit='back'>
        <LockedFeature feature='sunPath' />
      </Screen>
    )
  }

  // The camera and the sensors run only while someone is looking.
  if (!isFocused || !isForeground || access === 'checking')
    return <View className='flex-1 bg-ground' />

  if (access !== 'ok' || !place) {
    return (
      <Screen title={t('sunPath.title')} exit='back'>
        {access === 'ok' ? <NoPlace /> : <NoAccess access={access} />}
      </Screen>
    )
  }

  return (
    <Viewfinder
      place={place}
      pickedDate={route.params?.date}
      onPickDate={(date) => navigation.setParams({ date })}
    />
  )
}
