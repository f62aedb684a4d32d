module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{domain,server,rig,cli,src/services,tests/faults,tests/field}/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: ['/node_modules/(?!(@noble/hashes|csv-stringify/dist/esm|d3-|internmap))'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@domain/(.*)$': '<rootDir>/domain/$1' },
    },
  ],
};
