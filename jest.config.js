export default {
  preset: '@react-native/jest-preset',
  // On iOS a sheet's action waits for `Modal`'s native dismiss event, which Jest does not emit.
  haste: { defaultPlatform: 'android', platforms: ['android', 'ios', 'native'] },
  roots: ['<rootDir>/test/phone'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      { configFile: './app/babel.config.js', plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [
    // These packages publish ES modules or Flow, so Babel must compile them.
    'node_modules/(?!@?react-native|@react-navigation)',
    // React's renderer is already compiled, and would take Babel seconds.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  // Each worker would compile React Native separately.
  maxWorkers: 1,
  testTimeout: 120_000,
};
