import { once } from 'node:events';
import { readProblem } from '../../model/basics/problems.js';

/** Writes to standard output no faster than its reader reads. */
export const print = async (text) => {
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
};

/** The app's sentences are slow to load, so they wait until a problem needs one. */
const inEnglish = async (lines) => {
  if (!lines.some((line) => readProblem(line))) return lines;
  await import('./english.js');
  const { problemText } = await import('../../viewmodel/language/problems/index.js');
  return lines.map(problemText);
};

/** Runs a command-line tool. A failure is its message and exit code 1; a reader such as `head` may stop early. */
export const runCommand = async (main) => {
  process.stdout.on('error', (error) => {
    if (error.code !== 'EPIPE') throw error;
    process.exit();
  });
  try {
    await main();
  } catch (error) {
    const lines = await inEnglish([error.message, error.reason, error.detail].filter(Boolean).map(String));
    console.error(lines.join('\n'));
    process.exitCode = 1;
  }
};
