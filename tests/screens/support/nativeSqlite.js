import initSqlJs from 'sql.js';

// Real SQLite under expo-sqlite's own JavaScript. The database outlives the app, as a file does.
const sqlJs = initSqlJs();

/** `failure(sql)` may give an error for that statement to throw. */
export const disk = { database: null, failure: null };

export const fillDisk = async (fileBytes) => {
  const { Database } = await sqlJs;
  disk.database = new Database(fileBytes.slice());
};

const failIfAsked = (sql) => {
  const error = disk.failure?.(sql);
  if (error) throw error;
};

export class NativeDatabase {
  async initAsync() {
    const { Database } = await sqlJs;
    this.db = disk.database ??= new Database();
  }
  async execAsync(sql) {
    failIfAsked(sql);
    this.db.exec(sql);
  }
  async prepareAsync(statement, sql) {
    Object.assign(statement, { sql, prepared: this.db.prepare(sql) });
  }
  async closeAsync() {}
}

export class NativeStatement {
  async runAsync({ db }, parameters, _blobs, asArray) {
    failIfAsked(this.sql);
    this.prepared.bind(asArray ? Object.values(parameters) : parameters);
    const firstRowValues = this.prepared.step() ? this.prepared.get() : [];
    return { firstRowValues, changes: db.getRowsModified(), lastInsertRowId: 0 };
  }
  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

export const defaultDatabaseDirectory = '/';

export const ensureDatabasePathExistsAsync = async () => {};
