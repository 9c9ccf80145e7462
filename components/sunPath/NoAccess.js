import { useTranslation } from 'react-i18next'

import useServices from '../../hooks/useServices'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Page from '../Page'

const ICONS = { asking: 'scan', noCamera: 'camera', noMotion: 'compass', noSensors: 'compass' }

/** What Sun Path needs and why, behind the system's question and after a refusal. */
export default function NoAccess({ access }) {
  const { t } = useTranslation()
  const { links } = useServices()
  const isRefused = access === 'noCamera' || access === 'noMotion'

  return (
    <Page>
      <EmptyState
        icon={ICONS[access]}
        title={t(`sunPath.${access}.title`)}
        message={t(`sunPath.${access}.message`)}
      >
        {isRefused && <Button label={t('common.openSettings')} onPress={links.openSettings} />}
      </EmptyState>
    </Page>
  )
}
