import { Alert } from 'react-native'

export const dialogs = {
  /** Asks with the system's own dialog, and resolves to whether the user agreed. */
  confirm({ title, message, confirmLabel, cancelLabel, isDestructive = false }) {
    return new Promise((resolve) => {
      const buttons = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ]
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) })
    })
  },
}
