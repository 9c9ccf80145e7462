import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import { findPlace, showPlace, usePlaces } from '../../stores/places'
import { distanceM } from '../../utils/places/geometry'
import { placeAt } from '../../utils/places/place'
import Glass from '../Glass'
import RoundButton from '../RoundButton'
import Text from '../Text'
import { colors } from '../theme'
import AlignmentRow from './AlignmentRow'
import NoAlignment from './NoAlignment'
import ToolButton from './ToolButton'

// Closer than this, a distance reads better in metres or feet.
const SHORT_DISTANCE_M = 1000
// Of the screen's height. A longer list scrolls, so that the map stays in sight.
const LIST_SHARE = 0.26

function movePinTo({ spotId, name = null, ...position }) {
  showPlace(findPlace(usePlaces.getState(), spotId) ?? { ...placeAt(position), name })
}

/** The dates in the next year when the sun rises or sets towards a landmark, seen from a site. */
export default function FinderPanel({ site, found, today, onClose }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { height } = useWindowDimensions()
  const { landmark, bearing, alignments } = found
  const awayM = distanceM(site.place, landmark)
  const distance = awayM < SHORT_DISTANCE_M ? format.height(awayM) : format.distance(awayM)

  return (
    <>
      <View className='flex-row' pointerEvents='box-none'>
        <ToolButton
          icon='location'
          label={t('map.finder.standHere')}
          onPress={() => movePinTo(landmark)}
        />
      </View>
      <Glass>
        <View className='flex-row items-center gap-2 border-b border-line py-2 pl-4 pr-2'>
          <View className='flex-1'>
            <Text variant='heading' role='heading' numberOfLines={1}>
              {landmark.name ?? t('map.finder.title')}
            </Text>
            <Text variant='caption' color={colors.muted}>
              {t('map.finder.direction', { bearing: format.bearing(bearing), distance })}
            </Text>
          </View>
          <RoundButton icon='close' label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView style={{ maxHeight: height * LIST_SHARE }}>
          {alignments.map((alignment) => (
            <AlignmentRow key={alignment.at} alignment={alignment} timezone={site.place.timezone} />
          ))}
          {alignments.length === 0 && <NoAlignment site={site} bearing={bearing} today={today} />}
          <Text variant='caption' color={colors.muted} className='px-4 pb-3'>
            {t(site.horizon ? 'map.finder.onSkyline' : 'map.finder.onLevel')}
          </Text>
        </ScrollView>
      </Glass>
    </>
  )
}
