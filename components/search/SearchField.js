import { useTranslation } from 'react-i18next'
import { ActivityIndicator, TextInput, View } from 'react-native'

import Icon from '../Icon'
import RoundButton from '../RoundButton'
import { colors } from '../theme'

// Room for a pasted map link.
const MOST_CHARACTERS = 2000

export default function SearchField({ text, isBusy, onChange, onSubmit }) {
  const { t } = useTranslation()

  return (
    <View className='mx-4 mb-2.5 justify-center'>
      <TextInput
        role='searchbox'
        aria-label={t('search.prompt')}
        className='min-h-12 rounded-control bg-raised px-11 text-[16px] text-ink'
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.muted}
        selectionColor={colors.action}
        keyboardAppearance='dark'
        enterKeyHint='search'
        autoFocus
        autoCorrect={false}
        maxLength={MOST_CHARACTERS}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      <View className='pointer-events-none absolute w-11 items-center' aria-hidden>
        {isBusy ? (
          <ActivityIndicator color={colors.muted} />
        ) : (
          <Icon name='search' size={18} color={colors.muted} />
        )}
      </View>
      {text !== '' && (
        <View className='absolute right-0'>
          <RoundButton
            icon='close-circle'
            label={t('search.clear')}
            surface='transparent'
            color={colors.muted}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  )
}
