import { openSqliteConnection } from "@/services/platform/sqliteConnection";
import type { SqlConnection } from "@/types/ports.types";
import { AppError } from "@/utils/errors";

const TAB_LOCK_NAME = "stillgrain-database";
// Long enough for the previous page to release the lock during a reload.
const TAB_LOCK_TIMEOUT_MS = 3_000;

let hasTabLock = false;

function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS);
    navigator.locks
      .request(TAB_LOCK_NAME, { signal }, () => {
        resolve();
        // Never settles, so the lock is held until the tab closes.
        return new Promise(() => {});
      })
      .catch((cause: unknown) =>
        reject(
          new AppError(
            `Web lock ${TAB_LOCK_NAME} was not granted within ${TAB_LOCK_TIMEOUT_MS} ms`,
            "Stillgrain is open in another tab. Close that tab and try again.",
            { cause },
          ),
        ),
      );
  });
}

/** The real SQLite adapter. In a browser only one tab can hold its file. */
export async function openBrowserDatabase(): Promise<SqlConnection> {
  if (!hasTabLock) await acquireTabLock();
  hasTabLock = true;
  return openSqliteConnection();
}
