// Fails when the schema gains a table or a column that is neither backed up nor listed here with a reason.
import { getTableColumns, getTableName } from "drizzle-orm";

import { BACKUP_TABLES, reportRowSchema } from "@/database/backup/backupTables";
import { READING_COLUMNS } from "@/database/readings/readingRows";
import * as tables from "@/database/schema";
import { dumpTables } from "@/test/backup/backupTestApp";
import { createSampleApp } from "@/test/backup/sampleData";

const OMISSION_REASONS = {
  reading_rollups: "Recomputed from the readings",
  "loggers.bluetooth_id": "Valid on one phone only",
  "reports.id": "Assigned by the restore, since it names a directory",
  "reports.pdf_path": "Assigned by the restore",
  "reports.csv_path": "Assigned by the restore",
  "reports.size_bytes": "The sum of the restored files' sizes",
};

type TableName = keyof typeof BACKUP_TABLES;
type StoredRows = {
  [Name in TableName]: (typeof tables)[Name]["$inferSelect"];
};
type BackupRows = {
  [Name in TableName]: ReturnType<
    (typeof BACKUP_TABLES)[Name]["rowSchema"]["parse"]
  >;
};

// Checked by tsc: a stored value that the backup would refuse, such as a new logger model, does not compile.
void ({} as StoredRows satisfies BackupRows);

function listBackedUpColumns() {
  const backupTables = [
    ...Object.values(BACKUP_TABLES),
    { table: tables.reports, rowSchema: reportRowSchema },
  ];
  return [
    ...`series_id, ${READING_COLUMNS}`
      .split(", ")
      .map((column) => `readings.${column}`),
    ...backupTables.flatMap(({ table, rowSchema }) =>
      Object.entries(getTableColumns(table))
        .filter(([field]) => field in rowSchema.shape)
        .map(([, column]) => `${getTableName(table)}.${column.name}`),
    ),
  ];
}

test("every column is backed up or deliberately omitted", async () => {
  const { services } = await createSampleApp();
  const storedColumns = await services.database.read((db) =>
    db.execute<[string, string]>(
      `SELECT t.name, t.name || '.' || c.name FROM sqlite_schema AS t, pragma_table_info(t.name) AS c
       WHERE t.type = 'table' AND t.name NOT GLOB 'sqlite_*'`,
    ),
  );
  const decidedNames = new Set([
    ...listBackedUpColumns(),
    ...Object.keys(OMISSION_REASONS),
  ]);

  const undecidedColumns = storedColumns.filter(
    (names) => !names.some((name) => decidedNames.has(name)),
  );

  expect(undecidedColumns).toEqual([]);
});

test("the sample data has a row in every table", async () => {
  const rowsByTable = dumpTables(await createSampleApp());

  const emptyTableNames = Object.keys(rowsByTable).filter(
    (name) => rowsByTable[name].length === 0,
  );

  expect(emptyTableNames).toEqual([]);
});
