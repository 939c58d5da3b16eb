const path = require('node:path');

const commonOptions = {
  rootDir: path.join(__dirname, '../..'),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist/'],
  clearMocks: true,
};

/** Name prefixes of the packages that ship ES modules, Flow or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-freeze',
  'react-error-boundary',
];

const nodeProject = { ...commonOptions, displayName: 'node', testEnvironment: 'node' };

function createAppProject(platform) {
  const babelOptions = { caller: { name: 'metro', bundler: 'metro', platform } };
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/test/setup/resolver.js',
    transform: { '\\.mjs$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
      '/node_modules/react-native-worklets/plugin/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeMocks.ts', '<rootDir>/test/setup/hooks.ts'],
  };
}

module.exports = { createAppProject, nodeProject };
