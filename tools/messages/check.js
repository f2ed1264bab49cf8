import { print, runCommand } from '../lib/command.js';
import { locales, openCatalogue } from './catalogue.js';
import { catalogueFaults } from './faults.js';

const SHOWN = 30;

await runCommand(async () => {
  const asked = process.argv.slice(2);
  if (!asked.every((locale) => locales.includes(locale))) {
    throw new Error(`Usage: node tools/messages/check.js [${locales.join(' | ')}]…`);
  }
  const catalogue = await openCatalogue();
  const inCode = await catalogue.collect();
  if (!inCode) throw new Error('The messages could not be read from the code.');
  for (const locale of asked.length > 0 ? asked : locales) {
    const faults = catalogueFaults(inCode, (await catalogue.read(locale)) ?? {});
    for (const fault of faults.slice(0, SHOWN)) await print(`${locale}: ${fault}\n`);
    await print(`${locale}: ${Object.keys(inCode).length} messages, ${faults.length} to mend\n`);
    if (faults.length > 0) process.exitCode = 1;
  }
});
