// npm run eval -- FILE... scores the app on JSON Lines files. A file's name picks its scorer in ./scorers.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

const SCORERS = new URL('./scorers/', import.meta.url);
// Errors are studied in the dev half only, so that the other half shows whether a change helps in general.
const PARTS = { all: () => true, dev: (_, row) => row % 2 === 0, unseen: (_, row) => row % 2 === 1 };

const usage = () => {
  const known = readdirSync(SCORERS).map((file) => file.replace(/\.js$/, '.jsonl'));
  return `Usage: npm run eval -- [--part all|dev|unseen] [--verbose] FILE...
  --part     dev is lines 1, 3, 5... of each file, and unseen is lines 2, 4, 6...
  --verbose  also lists the rows
Files with a scorer: ${known.join(', ')}`;
};

const readRows = (file) =>
  readFileSync(file, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line));

const run = async () => {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { part: { type: 'string', default: 'all' }, verbose: { type: 'boolean', default: false } },
  });
  if (files.length === 0 || !Object.hasOwn(PARTS, values.part)) {
    console.error(usage());
    process.exitCode = 1;
    return;
  }
  for (const file of files) {
    const scorerFile = new URL(`${basename(file, '.jsonl')}.js`, SCORERS);
    if (!existsSync(file) || !existsSync(scorerFile)) {
      console.error(`\n${file}: ${existsSync(file) ? 'no scorer has this name' : 'no such file'}`);
      process.exitCode = 1;
      continue;
    }
    const rows = readRows(file).filter(PARTS[values.part]);
    console.log(`\n${basename(file)} (${values.part}, ${rows.length} rows)`);
    const { default: score } = await import(scorerFile);
    const report = await score(rows, values);
    if (typeof report === 'string') console.log(report);
  }
};

await run();
