// Babel for the app's own files, with React Compiler as in its builds. Both platforms get the same code.
const { createTransformer } = require('babel-jest');
const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const rootDir = path.resolve(__dirname, '../../../..');

const babel = createTransformer({
  caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform: 'native', supportsReactCompiler: true },
  plugins: [require.resolve('./importAsRequire.cjs')],
});
const OPTIONS = { config: { cwd: rootDir, rootDir }, configString: '' };

const getCacheKey = (source, file) => babel.getCacheKey(source, file, OPTIONS);

const resultPath = (source, file, cacheDirectory) => path.join(cacheDirectory, `app-${getCacheKey(source, file)}.json`);

const storeResult = ({ source, file, result }) => {
  const partial = `${result}.${process.pid}`;
  writeFileSync(partial, JSON.stringify(babel.process(source, file, OPTIONS)));
  renameSync(partial, result);
};

const storedOrNew = (source, file, { config }) => {
  const result = resultPath(source, file, config.cacheDirectory);
  return existsSync(result) ? JSON.parse(readFileSync(result, 'utf8')) : babel.process(source, file, OPTIONS);
};

module.exports = { getCacheKey, process: storedOrNew, resultPath, storeResult };
