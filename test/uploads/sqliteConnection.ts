import type { SqliteConnection } from '@drawerful/app/src/device/phone/sqliteRecordStore';
import initSqlJs from 'sql.js';

export const { Database } = await initSqlJs();

/**
 * Adapts a sql.js `database` to expo-sqlite's interface. `beforeWrite` runs before each write and
 * each COMMIT, and can reject to fail it.
 */
export function createSqliteConnection(
  database,
  beforeWrite = () => Promise.resolve(),
): SqliteConnection {
  return {
    async runAsync(sql, parameters) {
      await beforeWrite();
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      database.run('BEGIN');
      try {
        await task();
        await beforeWrite();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
  };
}
