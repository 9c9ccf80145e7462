import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import Button from './Button'
import Sheet from './Sheet'
import StepSlider from './StepSlider'
import Text from './Text'
import useFormat from '../hooks/useFormat'

/** Picks a time of day, as `{ hour, minute }`. */
export default function TimeSheet({ title, time, onPick, onClose }) {
  const { t } = useTranslation()
  const format = useFormat()
  const [hour, setHour] = useState(time.hour)
  const [minute, setMinute] = useState(time.minute)

  function finish() {
    onClose()
    onPick({ hour, minute })
  }

  return (
    <Sheet title={title} onClose={onClose} enableContentPanningGesture={false}>
      <Text variant='figure' isTabular className='text-center'>
        {format.clock({ hour, minute })}
      </Text>
      <StepSlider label={t('common.hour')} most={23} value={hour} onChange={setHour} />
      <StepSlider label={t('common.minute')} most={59} value={minute} onChange={setMinute} />
      <Button label={t('common.done')} onPress={finish} />
    </Sheet>
  )
}
