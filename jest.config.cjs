const { availableParallelism } = require('node:os');
const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Otherwise fetch is a stub that reaches no server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

// For the workers. Babel and React make much short-lived garbage, and a larger nursery collects it less often.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const SUPPORT = '<rootDir>/tests/screens/support';

const RUNS_WITHOUT_BABEL = [
  '/node_modules/react-native/Libraries/Renderer/implementations/',
  '/node_modules/react-native-[^/]+/lib/commonjs/.*\\.js$',
  '/node_modules/expo/virtual/streams',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/screens'],
  testMatch: ['**/*.test.jsx'],
  transform: {
    '^(?!.*/(node_modules|tests)/).*\\.jsx?$': `${SUPPORT}/transform/appTransform.cjs`,
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
    '\\.po$': `${SUPPORT}/transform/catalogueTransform.cjs`,
  },
  transformIgnorePatterns: [...transformIgnorePatterns, ...RUNS_WITHOUT_BABEL],
  // A global is slow to look up in Jest's sandbox, and the parser's loops use these.
  sandboxInjectedGlobals: ['Math', 'Object', 'Array', 'Number'],
  // Node has plural rules of its own, as browsers do.
  moduleNameMapper: { '/pluralRules$': '<rootDir>/locales/pluralRules.web.js' },
  setupFiles: [`${SUPPORT}/natives.js`],
  setupFilesAfterEnv: [`${SUPPORT}/eachTest.js`, `${SUPPORT}/failOnWarnings.js`],
});

module.exports = {
  globalSetup: `${SUPPORT}/transform/transformAhead.cjs`,
  testTimeout: 180000,
  maxWorkers: Math.min(availableParallelism(), 6),
  projects: ['ios', 'android'].map(project),
};
