import { Platform } from 'react-native'

// Each is loaded only where it runs: the phone's services throw when a browser imports them.
if (Platform.OS === 'web') require('./preview')
else require('./phone')
