import { openDatabaseAsync } from "expo-sqlite";

import { openSqliteConnection } from "@/services/platform/sqliteConnection";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

test("a failed statement is finalized and keeps its own error", async () => {
  const statement = {
    executeForRawResultAsync: jest
      .fn()
      .mockRejectedValue(new Error("database or disk is full")),
    finalizeAsync: jest
      .fn()
      .mockRejectedValue(new Error("Error finalizing statement")),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  const connection = await openSqliteConnection();

  await expect(connection.execute("COMMIT", [])).rejects.toThrow(
    "database or disk is full",
  );
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
