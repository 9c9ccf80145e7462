import { View } from 'react-native'

import useFormat from '../../hooks/useFormat'
import useOpenToday from '../../hooks/useOpenToday'
import { placeName } from '../../utils/places/place'
import { answerText, scoreText } from '../../utils/text/skyText'
import { chanceTime, dayName } from '../../utils/week/weekText'
import GradientFill from '../GradientFill'
import Panel from '../Panel'
import Text from '../Text'
import { colors, gradients } from '../theme'

const SKIES = { am: gradients.morning, pm: gradients.evening }
const CARD = 'min-h-[104px] flex-1 justify-between gap-3 p-3.5'

/** The week's best morning ('am') or evening ('pm'). `isNamed` adds the name of its place. */
export default function BestCard({ side, chance, today, isNamed }) {
  const format = useFormat()
  const openToday = useOpenToday()
  const title = format.t(`week.best.${side}`)

  if (!chance) {
    return (
      <Panel accessible className={CARD}>
        <Text variant='label' color={colors.muted}>
          {title}
        </Text>
        <Text color={colors.muted}>{format.t('week.noBest')}</Text>
      </Panel>
    )
  }

  const { place, date, sky } = chance
  return (
    <Panel className={CARD} onPress={() => openToday(chance)}>
      <GradientFill colors={SKIES[side]} />
      <Text variant='label' color={colors.soft}>
        {title}
      </Text>
      <View>
        <Text variant='time' numberOfLines={1} adjustsFontSizeToFit>
          {dayName(date, today, format)}
        </Text>
        {isNamed && (
          <Text variant='strong' numberOfLines={1}>
            {placeName(place)}
          </Text>
        )}
        <Text variant='caption'>{`${scoreText(sky, format)} · ${chanceTime(chance, format)}`}</Text>
        {!sky.isWorthIt && <Text variant='tag'>{answerText(sky, format)}</Text>}
      </View>
    </Panel>
  )
}
