import { openStore } from '../../../model/storage/store.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';

// Opens a diary, and kills itself once the given number of statements have run.

const [path, statements] = process.argv.slice(2);
const db = openSqlite(path);
let left = Number(statements);

const execAsync = async (sql) => {
  await db.execAsync(sql);
  if (--left === 0) process.kill(process.pid, 'SIGKILL');
};

await openStore({ ...db, execAsync });
