/** Packages published only as ES modules, which Jest has to transform. */
const ESM_PACKAGES = [
  '@exodus/bytes',
  '@firebase/firestore',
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

const SHARED_OPTIONS = {
  resolver: '<rootDir>/test/support/resolver.js',
  testEnvironment: '<rootDir>/test/support/PhoneEnvironment.js',
};

const nodeProject = {
  ...SHARED_OPTIONS,
  displayName: 'node',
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
  '@gorhom',
  '@shopify',
  'standard-navigation',
];

function createPlatformProject(platform, testDirectories) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Resolves Firebase Auth to its Node build, which can reach the emulators.
    testEnvironmentOptions: { customExportConditions: ['node', 'require', 'react-native'] },
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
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
