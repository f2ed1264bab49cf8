import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { backupText } from '../../support/backupFile.js';
import { seedWorkedWeek } from '../../support/workedWeek.js';
import { openApp, openTab } from './actions.js';
import { restoreBackup } from './backup.js';

const NOW = '2027-01-04T12:00:00Z';

/** Opens a tab on Monday 4 January 2027, with the worked week just behind. `addMore` adds to it. */
export const openAfterWorkedWeek = async (page, tab, addMore = () => {}) => {
  const store = await openStore(openSqlite());
  await store.write((session) => seedWorkedWeek(session, '2026-12-28'));
  await store.write(addMore);
  const buffer = Buffer.from(await backupText(store, NOW));
  await page.clock.install({ time: new Date(NOW) });
  await openApp(page);
  await restoreBackup(page, { name: 'week.json', mimeType: 'application/json', buffer });
  await openTab(page, tab);
};
