import { useTranslation } from 'react-i18next'

import Button from '../Button'
import EmptyState from '../EmptyState'
import Page from '../Page'

export default function NoSpots({ onSearch }) {
  const { t } = useTranslation()

  return (
    <Page>
      <EmptyState icon='star' title={t('spots.empty.title')} message={t('spots.empty.message')}>
        <Button icon='search' label={t('common.searchPlace')} onPress={onSearch} />
      </EmptyState>
    </Page>
  )
}
