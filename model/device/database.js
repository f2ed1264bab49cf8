import { openDatabaseAsync } from 'expo-sqlite';
import { onceAsync } from '../basics/onceAsync.js';

/**
 * The calls that the store makes. Each statement is prepared once and kept: every call to SQLite is a trip to
 * another thread, and preparing and finalising would be two in five of them. The store has a few dozen statements.
 *
 * There is one handle for the process: on Android two share one native object, and collecting either closes it.
 */
export const openDatabase = onceAsync(async () => {
  const db = await openDatabaseAsync('diary.db');
  const statements = new Map();
  const execute = async (sql, parameters, readResult) => {
    const statement = statements.get(sql) ?? (await db.prepareAsync(sql));
    // A statement that fails is not kept, since it would repeat its error when it is next reset.
    statements.delete(sql);
    try {
      const result = await readResult(await statement.executeAsync(parameters));
      statements.set(sql, statement);
      return result;
    } catch (error) {
      await statement.finalizeAsync().catch((finalizeError) => Object.assign(error, { finalizeError }));
      throw error;
    }
  };
  return {
    execAsync: (sql) => db.execAsync(sql),
    runAsync: (sql, parameters) => execute(sql, parameters, (result) => result),
    getAllAsync: (sql, parameters) => execute(sql, parameters, (result) => result.getAllAsync()),
  };
});
