import Ionicons from '@expo/vector-icons/Ionicons'
import { Outfit_300Light } from '@expo-google-fonts/outfit/300Light'
import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular'
import { Outfit_500Medium } from '@expo-google-fonts/outfit/500Medium'
import { useFonts } from 'expo-font'
import { useEffect, useState } from 'react'

import useServices from './useServices'
import { prepare } from '../jobs/lifecycle'

const FONTS = { Outfit_300Light, Outfit_400Regular, Outfit_500Medium, ...Ionicons.font }

/** True once the fonts and the saved data are in. Neither needs the network or a fix. */
export default function useStartup() {
  const services = useServices()
  const [hasFonts, fontError] = useFonts(FONTS)
  const [stores, setStores] = useState({ isLoaded: false, error: null })

  useEffect(() => {
    prepare(services).then(
      () => setStores({ isLoaded: true, error: null }),
      (error) => setStores({ isLoaded: false, error })
    )
  }, [services])

  if (stores.error) throw stores.error
  return stores.isLoaded && (hasFonts || Boolean(fontError))
}
