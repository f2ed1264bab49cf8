// Otherwise fetch is a stub that reaches no server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  testTimeout: 90000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/tests/screens'],
    testMatch: ['**/*.test.jsx'],
    // As in the app's own builds, components run through React Compiler.
    transform: {
      '^(?!.*/(node_modules|tests)/).*\\.jsx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
          plugins: ['./tests/screens/support/importAsRequire.cjs'],
        },
      ],
      '\\.po$': './tests/screens/support/catalogueTransform.cjs',
    },
    // Node has plural rules of its own, as browsers do.
    moduleNameMapper: { '/pluralRules$': '<rootDir>/locales/pluralRules.web.js' },
    setupFiles: ['./tests/screens/support/natives.js'],
    setupFilesAfterEnv: ['./tests/screens/support/eachTest.js'],
  })),
};
