const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship untranspiled or ESM-only code. */
const TRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@rn-primitives',
  '@shopify/react-native-skia',
  'encoding-sniffer',
  'geokdbush',
  'kdbush',
  'lucide-react-native',
  'supercluster',
  'tinyqueue',
];

const moduleNameMapper = { '^~/(.*)$': '<rootDir>/$1' };

/** Directories whose code runs on Node as ES modules. */
const NODE_DIRECTORIES = ['<rootDir>/server/', '<rootDir>/dev/server/'];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', ...NODE_DIRECTORIES],
      moduleNameMapper,
      transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
        pattern.replace('(.pnpm|', `(${TRANSPILED_PACKAGES.join('|')}|`),
      ),
    },
    {
      displayName: 'server',
      testMatch: NODE_DIRECTORIES.map(directory => `${directory}**/__tests__/**/*.test.ts`),
      moduleNameMapper,
      extensionsToTreatAsEsm: ['.ts'],
      transform: {
        '\\.ts$': ['babel-jest', { configFile: false, presets: ['@babel/preset-typescript'] }],
      },
    },
  ],
};
