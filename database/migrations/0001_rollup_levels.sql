-- The rollup levels become 1, 4, 16, 64 and 256 hours. migrateDatabase rebuilds the rollups from the readings.
DELETE FROM `reading_rollups`;
