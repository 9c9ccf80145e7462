import { useEffect, useState } from 'react'

import ListRow from '../../components/ListRow'
import RowGroup from '../../components/RowGroup'
import { useClock } from '../../stores/clock'
import { answerAt, openGlance, viewAt } from '../../utils/glance/read'
import { toSeconds } from '../../utils/glance/rows'
import { ANSWERS } from '../../utils/voice/answers'

export default function GlanceSection({ services }) {
  const now = useClock((clock) => toSeconds(clock.now))
  const [glance, setGlance] = useState(null)

  useEffect(() => {
    openGlance(services.glance.read).then(setGlance)
  }, [services])

  if (!glance) return null

  const { state, frame } = viewAt(glance, now, { needsPremium: false })
  return (
    <RowGroup title='The glance'>
      <ListRow label={`State: ${state}`} detail={JSON.stringify(frame, null, 1)} />
      {[...Object.keys(ANSWERS), 'bestSpot'].map((question) => (
        <ListRow key={question} label={question} detail={answerAt(glance, question, now)} />
      ))}
    </RowGroup>
  )
}
