// Shares the app's files out over the cores before any test starts. Otherwise each worker would transform them all.
const { once } = require('node:events');
const { existsSync, readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { Worker, isMainThread, workerData } = require('node:worker_threads');
const { resultPath, storeResult } = require('./appTransform.cjs');

const APP_FOLDERS = ['components', 'viewmodel', 'model'];

const scriptsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => /(?<!\.web)\.jsx?$/.test(name))
    .map((name) => path.join(folder, name));

module.exports = async ({ maxWorkers }, { rootDir, cacheDirectory }) => {
  const missing = APP_FOLDERS.flatMap((folder) => scriptsIn(path.join(rootDir, folder)))
    .map((file) => {
      const source = readFileSync(file, 'utf8');
      return { source, file, result: resultPath(source, file, cacheDirectory) };
    })
    .filter(({ result }) => !existsSync(result));
  const count = Math.min(maxWorkers, missing.length);
  const shares = Array.from({ length: count }, (_, share) => missing.filter((_job, place) => place % count === share));
  await Promise.all(shares.map((share) => once(new Worker(__filename, { workerData: share }), 'exit')));
};

if (!isMainThread) workerData.forEach(storeResult);
