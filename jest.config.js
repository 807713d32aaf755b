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

const nativeProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  // The preset's caller, with the React Compiler that app.config.ts enables.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  setupFiles: ['<rootDir>/test/native/setup.js'],
  moduleNameMapper,
}));

module.exports = { projects: [nodeProject, ...nativeProjects], testTimeout: 120_000 };
