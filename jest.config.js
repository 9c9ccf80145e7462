// Packages that ship code which Node cannot run as it is.
const TRANSFORMED = [
  'expo',
  '@expo',
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@likashefqet',
  '@shopify',
  'nativewind',
  'victory-native',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
  'p-map',
  'p-timeout',
  'quick-lru',
  'react-error-boundary',
]

const common = {
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
}

// Rules, stores and jobs have no screen, so they run once, in Node.
const logic = {
  ...common,
  displayName: 'logic',
  transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  testMatch: ['<rootDir>/test/logic/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setupLogic.js'],
}

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/app/**/*.test.js'],
  transform: { '\\.mjs$': 'babel-jest', '\\.css$': '<rootDir>/test/support/noStyles.js' },
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.js'],
})

module.exports = {
  projects: [logic, phone('ios'), phone('android')],
  // A file's first test also compiles the parts of React Native that load on demand.
  testTimeout: 180000,
  workerIdleMemoryLimit: '1500MB',
}
