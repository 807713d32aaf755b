const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{core,content,server,sync}/**/*.test.ts'],
  moduleNameMapper,
  transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
  // jose ships as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!jose/)'],
};

module.exports = { projects: [nodeProject], testTimeout: 120_000 };
