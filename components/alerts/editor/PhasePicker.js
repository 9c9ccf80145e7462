import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { PHASES, withPhase } from '../../../utils/alerts/rule'
import Text from '../../Text'
import { colors } from '../../theme'
import Touchable from '../../Touchable'
import PhaseIcon from '../PhaseIcon'
import phaseLook from '../phaseLook'

const SIDES = ['am', 'pm']
const phasesOn = (side) => Object.keys(PHASES).filter((phase) => PHASES[phase].side === side)

function PhaseTile({ phase, isChosen, onPress }) {
  const { t } = useTranslation()
  const { light, side } = PHASES[phase]
  const name = t(light ? `sun.phase.${light}` : `sun.short.${phase}`)

  return (
    <Touchable
      role='radio'
      aria-checked={isChosen}
      aria-label={`${name}, ${t(`alerts.editor.side.${side}`)}`}
      className={`flex-1 items-center gap-0.5 rounded-control border border-line px-1 py-2 ${isChosen ? 'bg-action' : 'bg-panel'}`}
      onPress={onPress}
    >
      <View className='h-6 justify-center'>
        <PhaseIcon phase={phase} color={isChosen ? colors.ground : phaseLook(phase).color} />
      </View>
      <Text
        variant='caption'
        color={isChosen ? colors.ground : colors.ink}
        className='text-center font-semibold'
      >
        {name}
      </Text>
    </Touchable>
  )
}

export default function PhasePicker({ rule, onChange }) {
  const { t } = useTranslation()

  return SIDES.map((side) => (
    <View key={side} className='gap-2 pt-1'>
      <Text variant='label' color={colors.muted} role='heading' className='px-1'>
        {t(`alerts.editor.side.${side}`)}
      </Text>
      <View className='flex-row gap-2'>
        {phasesOn(side).map((phase) => (
          <PhaseTile
            key={phase}
            phase={phase}
            isChosen={phase === rule.phase}
            onPress={() => onChange(withPhase(rule, phase))}
          />
        ))}
      </View>
    </View>
  ))
}
