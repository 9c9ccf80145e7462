import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import useCountdown from '../../hooks/useCountdown'
import useServices from '../../hooks/useServices'
import { answerAt, countdownAt } from '../../utils/glance/read'
import Icon from '../Icon'
import ListRow from '../ListRow'
import RowGroup from '../RowGroup'
import { colors } from '../theme'

function replyTo(question, glance, now) {
  if (question !== 'countdown') return answerAt(glance, question, now)
  return countdownAt(glance, now)?.started ?? glance.index.texts.noCountdown
}

/** What to say to the assistant. A tap speaks and shows the answer that it would give. */
export default function PhraseRows({ glance, now, system }) {
  const { t } = useTranslation()
  const { speech } = useServices()
  const countdown = useCountdown()
  const [asked, setAsked] = useState(null)
  const phrases = t(`widgets.phrases.${system}`, { returnObjects: true })

  async function ask(question) {
    if (question === 'countdown' && !(await countdown.start(glance.place.id))) return
    setAsked(question)
    speech.say(replyTo(question, glance, now), glance.index.language)
  }

  return (
    <RowGroup title={t(`widgets.ask.title.${system}`)} note={t(`widgets.ask.note.${system}`)}>
      {Object.entries(phrases).map(([question, phrase]) => (
        <ListRow
          key={question}
          icon='mic'
          iconColor={colors.action}
          label={t('widgets.ask.quoted', { phrase })}
          detail={question === asked && replyTo(question, glance, now)}
          onPress={() => ask(question)}
        >
          <Icon name='volume-medium' size={18} color={colors.muted} />
        </ListRow>
      ))}
    </RowGroup>
  )
}
