/** Packages published only as ES modules, which Jest has to transform. */
const ESM_PACKAGES = [
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'kdbush',
  'p-limit',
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

module.exports = {
  projects: [nodeProject],
  maxWorkers: 2,
  testTimeout: 120_000,
};
