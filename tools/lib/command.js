import { once } from 'node:events';

/** Writes to standard output no faster than its reader reads. */
export const print = async (text) => {
  if (!process.stdout.write(text)) await once(process.stdout, 'drain');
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
    console.error([error.message, error.reason, error.detail].filter(Boolean).join('\n'));
    process.exitCode = 1;
  }
};
