const { emulators } = require('./firebase.json');
const { transformIgnorePatterns } = require('./jest.config');

// Without these, firebase-admin looks for a cloud metadata server and the real Firestore.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.GCLOUD_PROJECT = 'demo-porthole';
process.env.FIRESTORE_EMULATOR_HOST ??= `${emulators.firestore.host}:${emulators.firestore.port}`;

module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__/emulator'],
  testMatch: ['**/*.test.ts'],
  testTimeout: 180_000,
  // These tests mostly wait for the emulators, so workers can outnumber cores.
  maxWorkers: 3,
  transform: {
    '\\.(ts|js|mjs)$': [
      'babel-jest',
      { plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  // Firebase's Node builds are CommonJS already, and large.
  transformIgnorePatterns: [
    ...transformIgnorePatterns,
    'node_modules/@?firebase/.*\\.js$',
  ],
  // The React Native build has the persistence that devices use.
  moduleNameMapper: {
    '^@firebase/auth$':
      '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
  },
  setupFilesAfterEnv: ['<rootDir>/__tests__/emulator/support/setup.ts'],
};
