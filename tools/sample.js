import { parseArgs } from 'node:util';
import { dateOf } from '../model/basics/dates.js';
import { print, runCommand } from './lib/command.js';
import { sampleBackup } from './sample/diary.js';

const MAX_YEARS = 50;

await runCommand(async () => {
  const years = Number(parseArgs({ options: { years: { type: 'string', default: '1' } } }).values.years);
  if (!(years > 0 && years <= MAX_YEARS)) {
    throw new Error(`Usage: node tools/sample.js --years N, where N is above 0 and at most ${MAX_YEARS}`);
  }
  await print(`${JSON.stringify(sampleBackup(years, dateOf(new Date())))}\n`);
});
