import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import ToggleRow from './ToggleRow'
import useFormat from '../../../hooks/useFormat'
import useGate from '../../../hooks/useGate'
import { LABEL_FLOORS, scoreLabel } from '../../../utils/sky/score'
import { scoreText } from '../../../utils/text/skyText'
import RowGroup from '../../RowGroup'
import StepSlider from '../../StepSlider'
import Text from '../../Text'
import { colors } from '../../theme'

// Where "Good" begins, and Today's answer turns to yes.
const FIRST_MIN_SCORE = LABEL_FLOORS.good

/** A rule that `hadMinScore` when it was opened keeps that right after premium has lapsed. */
export default function ScoreRows({ rule: { minScore }, hadMinScore, onChange }) {
  const { t } = useTranslation()
  const format = useFormat()
  const gate = useGate('minScore')
  const isLocked = gate.isLocked && !hadMinScore
  const label = scoreLabel(minScore)
  const setScore = (score) => onChange({ minScore: score })

  function switchTo(isOn) {
    const apply = () => setScore(isOn ? FIRST_MIN_SCORE : null)
    if (isOn && isLocked) gate.run(apply)
    else apply()
  }

  return (
    <RowGroup title={t(isLocked ? 'alerts.editor.skyLocked' : 'alerts.editor.sky')}>
      <ToggleRow
        icon={isLocked ? 'lock-closed' : 'partly-sunny'}
        iconColor={isLocked ? colors.action : colors.muted}
        label={t('alerts.editor.onlyGoodSky')}
        detail={t('alerts.editor.onlyGoodSkyDetail')}
        isOn={minScore !== null}
        onChange={switchTo}
      />
      {minScore !== null && (
        <View className='p-3'>
          <Text variant='figure' color={colors.score[label]} isTabular className='text-center'>
            {scoreText({ score: minScore, label }, format)}
          </Text>
          <StepSlider
            label={t('alerts.editor.minScore')}
            most={100}
            value={minScore}
            onChange={setScore}
          />
        </View>
      )}
    </RowGroup>
  )
}
