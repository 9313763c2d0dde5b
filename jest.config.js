/** Packages published only as ES modules, which Jest has to transform. */
const ESM_PACKAGES = [
  '@exodus/bytes',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'kdbush',
  'p-limit',
  'p-timeout',
  'request-filtering-agent',
  'supercluster',
  'yocto-queue',
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{browser,faults,functions,rules,sync,unit}/**/*.test.js'],
  setupFiles: ['<rootDir>/test/support/setupEnvironment.js'],
  transform: {
    '\\.m?js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-export-namespace-from',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

/** Prefixes of the React Native packages, which are published untranspiled. */
const NATIVE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@firebase/firestore/dist/[^/]+[.]rn[.]js',
  '@gorhom',
  '@shopify',
  'standard-navigation',
];

function createPlatformProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/ScreenEnvironment.js',
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setupEnvironment.js',
      '<rootDir>/test/support/setupScreens.js',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${[...ESM_PACKAGES, ...NATIVE_PACKAGES].join('|')})`,
    ],
  };
}

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('ios', ['acceptance', 'device', 'screens']),
    createPlatformProject('android', ['acceptance', 'device']),
  ],
  maxWorkers: 2,
  // Each screen test file leaves its modules in the worker's heap, which would grow to gigabytes.
  workerIdleMemoryLimit: '600MB',
  testTimeout: 90_000,
};
