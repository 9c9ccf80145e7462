import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import useGate from '../../hooks/useGate'
import useGlance from '../../hooks/useGlance'
import { useClock } from '../../stores/clock'
import { viewAt } from '../../utils/glance/read'
import { toSeconds } from '../../utils/glance/rows'
import Button from '../Button'
import Page from '../Page'
import Panel from '../Panel'
import CountdownRows from './CountdownRows'
import HowToRows from './HowToRows'
import PhraseRows from './PhraseRows'
import WidgetPreviews from './WidgetPreviews'

const SYSTEM = Platform.OS === 'android' ? 'android' : 'ios'

/** Everything that works with the app closed, shown from the same glance that it runs on. */
export default function GlancePage() {
  const { t } = useTranslation()
  const gate = useGate('widgets')
  const glance = useGlance()
  const now = useClock((clock) => toSeconds(clock.now))
  const view = glance && viewAt(glance, now, { needsPremium: false })

  if (view?.state !== 'ready') {
    return (
      <Page>
        <Panel className='h-48' />
        <HowToRows system={SYSTEM} />
      </Page>
    )
  }

  return (
    <Page>
      <WidgetPreviews name={glance.place.name} frame={view.frame} day={view.day} now={now} />
      {gate.isLocked && (
        <Button icon='lock-open' label={t('widgets.unlock')} onPress={gate.openPaywall} />
      )}
      <CountdownRows placeId={glance.place.id} system={SYSTEM} />
      <PhraseRows glance={glance} now={now} system={SYSTEM} />
      <HowToRows system={SYSTEM} />
    </Page>
  )
}
