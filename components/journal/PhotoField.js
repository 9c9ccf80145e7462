import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import useSettingsAction from '../../hooks/useSettingsAction'
import { MOST_PHOTO_MEGABYTES } from '../../utils/journal/entry'
import Button from '../Button'
import EmptyState from '../EmptyState'
import Notice from '../Notice'
import Panel from '../Panel'
import RoundButton from '../RoundButton'
import Text from '../Text'
import { colors } from '../theme'

function Preparing() {
  const { t } = useTranslation()

  return (
    <Panel className='aspect-[3/2] items-center justify-center gap-3'>
      <ActivityIndicator color={colors.ink} />
      <Text color={colors.muted}>{t('journal.editor.preparing')}</Text>
    </Panel>
  )
}

function Problem({ status }) {
  const { t } = useTranslation()
  const openSettings = useSettingsAction()

  return (
    <Notice
      color={colors.danger}
      message={t(`journal.editor.photoProblem.${status}`, { most: MOST_PHOTO_MEGABYTES })}
      action={status === 'denied' && openSettings}
    />
  )
}

/** The photo at `uri` with ways to replace it or, before there is one, ways to get one. */
export default function PhotoField({ uri, status, onPick }) {
  const { t } = useTranslation()

  if (status === 'preparing') return <Preparing />

  const buttonFor = (source, icon) => ({
    icon,
    label: t(`journal.editor.${source}`),
    onPress: () => onPick(source),
  })
  const library = buttonFor('library', 'images')
  const camera = buttonFor('camera', 'camera')

  return (
    <>
      {status !== 'ok' && status !== 'cancelled' && <Problem status={status} />}
      {uri ? (
        <Panel>
          <Image source={{ uri }} style={{ aspectRatio: 3 / 2 }} cachePolicy='memory' />
          <View className='absolute bottom-2.5 right-2.5 flex-row gap-2'>
            <RoundButton {...library} surface={colors.smoke} />
            <RoundButton {...camera} surface={colors.smoke} />
          </View>
        </Panel>
      ) : (
        <EmptyState title={t('journal.editor.start')} message={t('journal.editor.startHint')}>
          <Button {...library} />
          <Button {...camera} kind='second' />
        </EmptyState>
      )}
    </>
  )
}
