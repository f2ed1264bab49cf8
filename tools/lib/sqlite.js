import Database from 'libsql';

/** A SQLite file, or a database in memory, behind the calls that the store makes on expo-sqlite. */
export const openSqlite = (path = ':memory:') => {
  const db = new Database(path);
  // libsql starts with foreign keys on, which would hide it if the store forgot to ask.
  db.exec('PRAGMA foreign_keys = OFF');
  return {
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, parameters) => db.prepare(sql).run(parameters),
    getAllAsync: async (sql, parameters) => db.prepare(sql).all(parameters),
    closeAsync: async () => db.close(),
  };
};
