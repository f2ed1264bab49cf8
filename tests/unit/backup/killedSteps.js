import { readFileSync, writeSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { mapItems } from '../../../model/meals/tree.js';
import { restoreBackup } from '../../../model/storage/backup.js';
import { saveDraft } from '../../../model/storage/meals.js';
import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { fileOf } from '../../support/backupFile.js';

// An endless series of saves and restores. Run as a program, it reports each step once the store has.

export const STEPS_PER_RESTORE = 6;

export const takeStep = (store, step, { backups, meal }) => {
  if (step % STEPS_PER_RESTORE === 0)
    return restoreBackup(store, fileOf(JSON.stringify(backups[(step / STEPS_PER_RESTORE) % backups.length])));
  const items = mapItems(meal.items, (item) => ({ id: `${item.id} of ${step}` }));
  return store.write((session) => saveDraft(session, { ...meal, id: `step ${step}`, items }));
};

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  const [path, inputsPath, first] = process.argv.slice(2);
  const inputs = JSON.parse(readFileSync(inputsPath, 'utf8'));
  const store = await openStore(openSqlite(path));
  for (let step = Number(first); ; step++) {
    await takeStep(store, step, inputs);
    // Straight to the pipe: a buffered report would die with the process. It also fails once the test has gone.
    writeSync(1, `${step}\n`);
  }
}
