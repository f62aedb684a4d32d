const SUPPORT = '<rootDir>/tests/support/device';

const ALIASES = { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': '<rootDir>/domain/$1' };

// expo-sqlite's own JavaScript runs unchanged, over real SQLite in place of its native module.
const DEVICE_SQLITE = {
  '^\\./ExpoSQLite$': `${SUPPORT}/nativeSqlite.ts`,
  '^\\./SQLiteDevToolsClient$': `${SUPPORT}/sqliteDevTools.ts`,
};

const ES_MODULES = ['@noble/hashes', 'd3-', 'internmap', 'expo', '@reduxjs', 'immer'];
const APP_ES_MODULES = [
  ...ES_MODULES,
  'react-native',
  '@react-native',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'react-redux',
];

function underNode(displayName, folders) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.ts`),
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')}))`],
    moduleNameMapper: {
      ...ALIASES,
      ...DEVICE_SQLITE,
      '^expo-sqlite$': '<rootDir>/node_modules/expo-sqlite/build/SQLiteDatabase.js',
      '^expo-crypto$': `${SUPPORT}/crypto.ts`,
      '^react-native$': `${SUPPORT}/platform.ts`,
    },
  };
}

function underPreset(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: `${SUPPORT}/environment.js`,
    testMatch: ['<rootDir>/tests/app/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    setupFilesAfterEnv: [`${SUPPORT}/setup.ts`],
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${APP_ES_MODULES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      ...ALIASES,
      ...DEVICE_SQLITE,
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    underNode('node', ['domain', 'server', 'rig', 'cli', 'src', 'tests/faults', 'tests/release']),
    underNode('field', ['tests/field']),
    underNode('fleet', ['tests/fleet']),
    underNode('package', ['tests/package']),
    underPreset('ios'),
    underPreset('android'),
  ],
};
