import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import BackButton from './BackButton'
import Text from './Text'

/**
 * A screen's frame: its title, clear of the status bar, over content that stays clear of the
 * keyboard. `exit` is 'back' or 'close', and a tab has none. `actions` sit at the right.
 */
export default function Screen({ title, exit, actions, children }) {
  const insets = useSafeAreaInsets()

  return (
    <KeyboardAvoidingView behavior='padding' className='flex-1 bg-ground'>
      <View
        className='flex-row items-center gap-2.5 px-4 pb-3'
        style={{ paddingTop: insets.top + 8 }}
      >
        {exit && <BackButton kind={exit} />}
        <View className='min-h-11 flex-1 justify-center'>
          <Text variant='title' role='heading' numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </View>
        {actions}
      </View>
      {children}
    </KeyboardAvoidingView>
  )
}
