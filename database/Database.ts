import { Mutex } from "async-mutex";

import {
  createDatabaseHandle,
  type DatabaseHandle,
  runTransaction,
} from "@/database/connection";
import { migrateDatabase } from "@/database/migrate";
import type { Unsubscribe } from "@/types/common.types";
import type { SqlConnection } from "@/types/ports.types";

export type DatabaseWork<T> = (db: DatabaseHandle) => Promise<T>;

/** Serializes access to the one SQLite connection. Calls must not nest: pass the handle down instead. */
export class Database {
  private readonly connectionMutex = new Mutex();
  private readonly writeMutex = new Mutex();
  private readonly changeListeners = new Set<() => void>();
  private signalledChangeCount = 0;

  private constructor(private readonly db: DatabaseHandle) {}

  static async open(connection: SqlConnection): Promise<Database> {
    const db = createDatabaseHandle(connection);
    // Migrations run with foreign keys off, so that rebuilding a table does not cascade.
    await migrateDatabase(db);
    await db.execute("PRAGMA journal_mode = WAL");
    await db.execute("PRAGMA foreign_keys = ON");
    return new Database(db);
  }

  /** Runs `work` outside any transaction, with no write between its statements. */
  read<T>(work: DatabaseWork<T>): Promise<T> {
    return this.connectionMutex.runExclusive(() => work(this.db));
  }

  /** Runs `work` in one transaction, then signals listeners if any row changed. */
  async write<T>(work: DatabaseWork<T>): Promise<T> {
    const { result, changeCount } = await this.writeMutex.runExclusive(() =>
      this.read((db) =>
        runTransaction(db, async () => {
          const result = await work(db);
          const [[changeCount]] = await db.execute<[number]>(
            "SELECT total_changes()",
          );
          return { result, changeCount };
        }),
      ),
    );
    if (changeCount !== this.signalledChangeCount) {
      this.signalledChangeCount = changeCount;
      for (const listener of this.changeListeners) listener();
    }
    return result;
  }

  /** Queues all writes until `work` settles, so that its many reads see one state. Other reads continue. */
  pauseWrites<T>(work: () => Promise<T>): Promise<T> {
    return this.writeMutex.runExclusive(work);
  }

  onChange(listener: () => void): Unsubscribe {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }
}
