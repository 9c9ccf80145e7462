import { useTranslation } from 'react-i18next'

import LoadingRows from './LoadingRows'
import { LONGEST_QUERY_CHARACTERS } from '../../utils/places/query'
import EmptyState from '../EmptyState'
import Notice from '../Notice'

/** Says why a search lists nothing, or less than it might. */
export default function SearchStatus({ problem, status, isEmpty, onRetry }) {
  const { t } = useTranslation()

  if (problem) {
    const message = t(`search.problem.${problem}`, { most: LONGEST_QUERY_CHARACTERS })
    return <Notice icon='information-circle' message={message} />
  }
  if (status === 'failed') {
    const action = { label: t('common.retry'), onPress: onRetry }
    return <Notice icon='cloud-offline' message={t('search.offline')} action={action} />
  }
  if (!isEmpty) return null
  if (status === 'loading') return <LoadingRows />

  const state = status === 'done' ? 'noMatch' : 'start'
  return (
    <EmptyState
      icon='search'
      title={t(`search.${state}.title`)}
      message={t(`search.${state}.message`)}
    />
  )
}
