import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import useLocate from '../../hooks/useLocate'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Page from '../Page'

/** For any screen that needs a place before the user has one. */
export default function NoPlace() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { locate, isLocating } = useLocate()

  return (
    <Page>
      <EmptyState title={t('common.noPlace.title')} message={t('common.noPlace.message')}>
        <Button
          icon='search'
          label={t('common.searchPlace')}
          onPress={() => navigation.navigate('Search')}
        />
        <Button
          kind='quiet'
          icon='navigate'
          label={t(isLocating ? 'common.locating' : 'common.useLocation')}
          isBusy={isLocating}
          onPress={locate}
        />
      </EmptyState>
    </Page>
  )
}
