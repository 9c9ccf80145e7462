import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import useFormat from '../../hooks/useFormat'
import useServices from '../../hooks/useServices'
import { useDevice } from '../../stores/device'
import { spokenReport } from '../../utils/voice/answers'
import RoundButton from '../RoundButton'
import { colors } from '../theme'

/** Says the same report as the voice assistant would, and stops at a second tap. */
export default function SpeakerButton({ site }) {
  const { t } = useTranslation()
  const { speech } = useServices()
  const format = useFormat()
  const deviceZone = useDevice((device) => device.timezone)
  const [isSpeaking, setIsSpeaking] = useState(false)

  async function speak() {
    setIsSpeaking(true)
    await speech.say(
      spokenReport({ ...site, now: Date.now(), format, deviceZone }),
      format.language
    )
    setIsSpeaking(false)
  }

  return (
    <RoundButton
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={t(isSpeaking ? 'widgets.stopSpeaking' : 'widgets.speak')}
      surface={colors.frost}
      onPress={isSpeaking ? speech.stop : speak}
    />
  )
}
