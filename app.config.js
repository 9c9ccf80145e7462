const systemTexts = require('./localization/en/system.json')
const { version } = require('./package.json')

const IDENTIFIER = 'app.rimlight'
const GROUND = '#09090b'

module.exports = {
  name: 'Rimlight',
  slug: 'rimlight',
  scheme: 'rimlight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: './assets/icon.png',
  locales: {
    en: './localization/en/system.json',
    fr: './localization/fr/system.json',
    es: './localization/es/system.json',
  },
  ios: {
    bundleIdentifier: IDENTIFIER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${IDENTIFIER}`] },
    // AsyncStorage would otherwise stay out of backups, and a new phone would have no journal.
    infoPlist: { ...systemTexts.ios, RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: IDENTIFIER,
    // Libraries declare these for features that Rimlight does not use.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: GROUND,
    },
  },
  plugins: [
    [
      'expo-build-properties',
      {
        // An app built with Xcode 27 does not launch without scenes.
        ios: { deploymentTarget: '18.0', enableSceneSupport: true },
        android: { minSdkVersion: 26 },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: GROUND },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'es'] }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    // Its own backup rules would leave out everything that Rimlight saves.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-background-task',
    './plugins/withFreshLinks',
    './plugins/withPhotos',
    './plugins/withAlerts',
    './plugins/withAndroidSurfaces',
    './plugins/withAppleSurfaces',
  ],
}
