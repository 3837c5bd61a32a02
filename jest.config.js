const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship untranspiled or ESM-only code. */
const TRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@nodable/entities',
  '@rn-primitives',
  '@shopify/react-native-skia',
  'encoding-sniffer',
  'kdbush',
  'lucide-react-native',
  'supercluster',
];

/** With these, the large packages that need none of Babel's Flow or Expo plugins. */
const ESBUILD_PACKAGES = [
  ...TRANSPILED_PACKAGES,
  '@react-navigation',
  'react-native-(gesture-handler|reanimated|screens|svg)',
  'react-native/Libraries/Renderer/implementations',
];

const moduleNameMapper = { '^~/(.*)$': '<rootDir>/$1' };

/** Directories whose code runs on Node as ES modules. */
const NODE_DIRECTORIES = ['<rootDir>/server/', '<rootDir>/dev/server/'];

/** Tests that draw with Skia, which takes a second to load. They run once for each platform. */
const PLATFORM_TEST_SUFFIX = '.platform.test.';

const reactNativeProject = {
  // Projects with one id share a transform cache. In one run they also share a module resolver, so
  // the android project has a run of its own.
  id: 'youngflood-react-native',
  moduleNameMapper,
  // A global is slow to look up in Jest's sandbox, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpLibraries.js'],
  transform: {
    [`/node_modules/(${ESBUILD_PACKAGES.join('|')})/.*\\.(m?js|tsx?)$`]:
      '<rootDir>/test/transformPackage.js',
    // Expo's packages are left to the preset, because Babel inlines the platform into them.
    '^(?!.*/node_modules/expo).*\\.[jt]sx?$': '<rootDir>/test/transformSource.js',
  },
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(.pnpm|', `(${TRANSPILED_PACKAGES.join('|')}|`),
  ),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...reactNativeProject,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/node_modules/', PLATFORM_TEST_SUFFIX, ...NODE_DIRECTORIES],
    },
    ...['ios', 'android'].map(platform => ({
      ...reactNativeProject,
      displayName: platform,
      globals: { EXPECTED_PLATFORM: platform },
      preset: `jest-expo/${platform}`,
      testMatch: [`**/__tests__/**/*${PLATFORM_TEST_SUFFIX}{ts,tsx}`],
      setupFiles: ['<rootDir>/test/loadCanvasKit.js'],
      setupFilesAfterEnv: [...reactNativeProject.setupFilesAfterEnv, '<rootDir>/test/setUpSkia.js'],
    })),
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
