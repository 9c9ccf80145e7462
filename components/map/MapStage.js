import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import useFormat from '../../hooks/useFormat'
import useMapBridge from '../../hooks/useMapBridge'
import useServices from '../../hooks/useServices'
import { showPlace } from '../../stores/places'
import { onTheMap } from '../../utils/map/coverage'
import { placeAt, placeName } from '../../utils/places/place'
import GradientFill from '../GradientFill'
import PlaceChip from '../places/PlaceChip'
import RoundButton from '../RoundButton'
import { colors, faded } from '../theme'
import MapCredit from './MapCredit'

// Keeps the status bar and the controls readable over bright streets and their names.
const SCRIM = [0.85, 0.55, 0].map((opacity) => faded(colors.ground, opacity))

const movePin = (position) => showPlace(placeAt(position))

/**
 * The map page, filling the screen and centred on a place, with controls floating over it: `exit`
 * and `actions` at the top, `notes` under them, and the children at the bottom. A tab has no `exit`,
 * and its tab bar clears the home bar. `scene` and `handlers` are as for `useMapBridge`.
 */
export default function MapStage({ place, scene, handlers, exit, actions, notes, children }) {
  const { t } = useTranslation()
  const { language } = useFormat()
  const { MapView } = useServices()
  const safeArea = useSafeAreaInsets()
  const [insets, setInsets] = useState({ top: 0, bottom: 0 })
  const [recentres, setRecentres] = useState(0)

  const { lat, lon } = place
  // Each recentring makes a new focus, which sends the map back to the same place.
  const focus = useMemo(() => ({ lat: onTheMap(lat), lon, recentres }), [lat, lon, recentres])
  const { page, onMessage, isOffline } = useMapBridge(
    { ...scene, language, insets, focus },
    { ...handlers, longPress: movePin }
  )

  function measure(edge, { nativeEvent: { layout } }) {
    setInsets((before) => ({ ...before, [edge]: layout.height }))
  }

  return (
    <View className='flex-1 bg-ground'>
      <View
        className='absolute inset-0'
        accessible
        role='img'
        aria-label={t('map.drawing', { place: placeName(place) })}
      >
        <MapView ref={page} onMessage={onMessage} />
      </View>
      <View
        className='flex-row items-center gap-2 px-3 pb-2.5'
        style={{ paddingTop: safeArea.top + 8 }}
        pointerEvents='box-none'
        onLayout={(event) => measure('top', event)}
      >
        <GradientFill colors={SCRIM} />
        {exit}
        <View className='flex-1 flex-row' pointerEvents='box-none'>
          <PlaceChip place={place} surface={colors.smoke} />
        </View>
        {actions}
        <RoundButton
          icon='locate'
          label={t('map.recentre')}
          surface={colors.smoke}
          onPress={() => setRecentres(recentres + 1)}
        />
      </View>
      <View className='flex-1 items-center gap-1.5 px-3' pointerEvents='box-none'>
        {notes}
      </View>
      <View
        className='gap-2 px-3'
        style={{ paddingBottom: exit ? safeArea.bottom : 0 }}
        pointerEvents='box-none'
        onLayout={(event) => measure('bottom', event)}
      >
        <GradientFill colors={[...SCRIM].reverse()} />
        {children}
        <MapCredit isOffline={isOffline} />
      </View>
    </View>
  )
}
