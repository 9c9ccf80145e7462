import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import useLoadedList from '../../hooks/useLoadedList'
import useServices from '../../hooks/useServices'
import Icon from '../Icon'
import ListRow from '../ListRow'
import Notice from '../Notice'
import RowGroup from '../RowGroup'
import Skeleton from '../Skeleton'
import { colors } from '../theme'

// What ships inside the app. The backend names its own sources.
const BUNDLED_CREDITS = [
  {
    subject: 'worldMap',
    name: 'Natural Earth',
    licence: 'Public domain',
    url: 'https://www.naturalearthdata.com',
  },
  { subject: 'mapTowns', name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    subject: 'countries',
    name: 'Unicode CLDR',
    licence: 'Unicode License',
    url: 'https://cldr.unicode.org',
  },
  {
    subject: 'timeZones',
    name: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
]

export default function CreditRows() {
  const { t } = useTranslation()
  const { api, links } = useServices()
  const { status, items: credits, retry } = useLoadedList(api.credits)

  return (
    <>
      <RowGroup title={t('settings.about.data')}>
        {[...credits, ...BUNDLED_CREDITS].map(({ subject, name, licence, url }) => (
          <ListRow
            key={subject}
            role='link'
            label={t(`settings.about.subject.${subject}`, subject)}
            detail={`${name} · ${licence}`}
            onPress={() => links.openUrl(url)}
          >
            <Icon name='open-outline' size={16} color={colors.muted} />
          </ListRow>
        ))}
        {status === 'loading' && (
          <View className='gap-2 p-4'>
            <Skeleton className='h-4 w-1/3' />
            <Skeleton className='h-3 w-2/3' />
          </View>
        )}
      </RowGroup>
      {status === 'failed' && (
        <Notice
          icon='cloud-offline'
          message={t('settings.about.creditsFailed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
    </>
  )
}
