// Runs after drizzle-kit: adds WITHOUT ROWID, which Drizzle cannot express, and writes the JSON that the app imports.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { readMigrationFiles } from "drizzle-orm/migrator";

const MIGRATIONS_DIRECTORY = "database/migrations";

// Matches a CREATE TABLE statement with a composite primary key, up to its closing parenthesis.
const COMPOSITE_KEY_TABLE_PATTERN =
  /(CREATE TABLE [^;]*?PRIMARY KEY\([^;]*?\n\));/g;

for (const fileName of readdirSync(MIGRATIONS_DIRECTORY)) {
  if (!fileName.endsWith(".sql")) continue;
  const filePath = path.join(MIGRATIONS_DIRECTORY, fileName);
  const sql = readFileSync(filePath, "utf8");
  writeFileSync(
    filePath,
    sql.replace(COMPOSITE_KEY_TABLE_PATTERN, "$1 WITHOUT ROWID;"),
  );
}

const migrations = readMigrationFiles({
  migrationsFolder: MIGRATIONS_DIRECTORY,
}).map((migration) => migration.sql.map((statement) => statement.trim()));
writeFileSync(
  path.join(MIGRATIONS_DIRECTORY, "bundle.json"),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
