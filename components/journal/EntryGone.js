import { useTranslation } from 'react-i18next'

import EmptyState from '../EmptyState'
import Page from '../Page'
import Screen from '../Screen'

/** Takes the place of a screen whose entry another phone has deleted. */
export default function EntryGone() {
  const { t } = useTranslation()

  return (
    <Screen title={t('tabs.journal')} exit='back'>
      <Page>
        <EmptyState
          icon='trash'
          title={t('journal.entry.gone.title')}
          message={t('journal.entry.gone.message')}
        />
      </Page>
    </Screen>
  )
}
