import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesOfMonth } from '../../../model/diary/calendar.js';
import { putMeal } from '../../../model/storage/meals.js';
import { loadMonth } from '../../../model/storage/month.js';
import { openStore } from '../../../model/storage/store.js';
import { TABLES } from '../../../model/storage/tables.js';
import { openSqlite } from '../../../tools/lib/sqlite.js';
import { mealOf } from '../../support/diary.js';

test('a full month is one statement, which reaches every table through an index', async () => {
  const db = openSqlite();
  const statements = [];
  const getAllAsync = (...statement) => {
    statements.push(statement);
    return db.getAllAsync(...statement);
  };
  const store = await openStore({ ...db, getAllAsync });
  await store.write(async (session) => {
    for (const date of datesOfMonth('2027-08')) await putMeal(session, mealOf('an apple', date));
  });
  statements.length = 0;

  const { days } = await store.read((session) => loadMonth(session, '2027-08'));
  assert.equal(days.filter(({ summary }) => summary.logged.meals).length, 31);
  assert.equal(statements.length, 1);

  const [sql, parameters] = statements[0];
  const steps = (await db.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters))
    .map(({ detail }) => detail)
    .filter((detail) => detail.split(' ')[1] in TABLES);
  assert.equal(new Set(steps.map((step) => step.split(' ')[1])).size, 8);
  for (const step of steps) assert.match(step, /^SEARCH \w+ USING (COVERING )?INDEX .*(date|mealId)=\?/);
});
