CREATE TABLE `alert_events` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`series_id` integer NOT NULL,
	`metric` text NOT NULL,
	`bound` text NOT NULL,
	`limit_value` integer NOT NULL,
	`occurred_at` integer NOT NULL,
	`value` integer NOT NULL,
	`ended_at` integer NOT NULL,
	`end_reason` text,
	`downloaded_peak` integer,
	`live` text,
	`acknowledged_span` text,
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `alert_events_by_start` ON `alert_events` (`occurred_at`);--> statement-breakpoint
CREATE INDEX `alert_events_by_end` ON `alert_events` (`series_id`,`ended_at`);--> statement-breakpoint
CREATE INDEX `alert_events_unresolved` ON `alert_events` (`series_id`,`ended_at`) WHERE end_reason IS NULL;--> statement-breakpoint
CREATE INDEX `alert_events_unacknowledged` ON `alert_events` (`series_id`,`occurred_at`) WHERE acknowledged_span IS NULL;--> statement-breakpoint
CREATE TABLE `thresholds` (
	`series_id` integer NOT NULL,
	`metric` text NOT NULL,
	`min_value` integer,
	`max_value` integer,
	`enabled` integer NOT NULL,
	PRIMARY KEY(`series_id`, `metric`),
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `clock_corrections` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`logger_id` text NOT NULL,
	`kind` text NOT NULL,
	`offset_seconds` integer NOT NULL,
	`from_time` integer NOT NULL,
	`to_time` integer NOT NULL,
	`record_count` integer NOT NULL,
	FOREIGN KEY (`logger_id`) REFERENCES `loggers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `clock_corrections_by_logger` ON `clock_corrections` (`logger_id`);--> statement-breakpoint
CREATE TABLE `clock_readings` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`logger_id` text NOT NULL,
	`phone_time` integer NOT NULL,
	`logger_time` integer NOT NULL,
	`log_position` text NOT NULL,
	FOREIGN KEY (`logger_id`) REFERENCES `loggers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `clock_readings_by_logger` ON `clock_readings` (`logger_id`);--> statement-breakpoint
CREATE TABLE `record_losses` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`logger_id` text NOT NULL,
	`from_time` integer NOT NULL,
	`to_time` integer NOT NULL,
	`record_count` integer,
	FOREIGN KEY (`logger_id`) REFERENCES `loggers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `record_losses_by_logger` ON `record_losses` (`logger_id`);--> statement-breakpoint
CREATE TABLE `locations` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`notes` text,
	`flooring_type` text,
	`subfloor_material` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `placements` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`logger_id` text NOT NULL,
	`location_id` text NOT NULL,
	`from_time` integer NOT NULL,
	`to_time` integer NOT NULL,
	`channel_label` text,
	`snapshot` text,
	FOREIGN KEY (`logger_id`) REFERENCES `loggers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`location_id`) REFERENCES `locations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `placements_by_logger` ON `placements` (`logger_id`,`from_time`);--> statement-breakpoint
CREATE INDEX `placements_by_location` ON `placements` (`location_id`);--> statement-breakpoint
CREATE TABLE `forgotten_loggers` (
	`serial` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `loggers` (
	`id` text PRIMARY KEY NOT NULL,
	`serial` text NOT NULL,
	`model` text NOT NULL,
	`nickname` text,
	`bluetooth_id` text,
	`firmware` text,
	`battery_pct` integer,
	`interval_minutes` real,
	`supported_interval_minutes` text NOT NULL,
	`interval_change_erases_log` integer NOT NULL,
	`record_count` integer,
	`record_capacity` integer,
	`capabilities_read_at` integer NOT NULL,
	`last_download_at` integer,
	`backlog_at_interval_change` text,
	`last_seq` integer DEFAULT 0 NOT NULL,
	`bookmark` text,
	`was_ever_placed` integer DEFAULT false NOT NULL,
	`added_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `loggers_serial_unique` ON `loggers` (`serial`);--> statement-breakpoint
CREATE TABLE `series` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`logger_id` text NOT NULL,
	`channel` text NOT NULL,
	FOREIGN KEY (`logger_id`) REFERENCES `loggers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `series_logger_id_channel_unique` ON `series` (`logger_id`,`channel`);--> statement-breakpoint
CREATE TABLE `reading_rollups` (
	`series_id` integer NOT NULL,
	`level` integer NOT NULL,
	`bucket_index` integer NOT NULL,
	`runs` text NOT NULL,
	`suspect_count` integer NOT NULL,
	`error_code_count` integer NOT NULL,
	`time_estimated_count` integer NOT NULL,
	`temp_min` integer,
	`temp_max` integer,
	`temp_sum` integer,
	`rh_min` integer,
	`rh_max` integer,
	`rh_sum` integer,
	`wood_moisture_min` integer,
	`wood_moisture_max` integer,
	`wood_moisture_sum` integer,
	`dew_point_min` integer,
	`dew_point_max` integer,
	`dew_point_sum` integer,
	PRIMARY KEY(`series_id`, `level`, `bucket_index`),
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `readings` (
	`series_id` integer NOT NULL,
	`recorded_at` integer NOT NULL,
	`seq` integer NOT NULL,
	`temp_c` integer,
	`rh` integer,
	`interval_seconds` integer NOT NULL,
	`flags` integer NOT NULL,
	PRIMARY KEY(`series_id`, `recorded_at`, `seq`),
	FOREIGN KEY (`series_id`) REFERENCES `series`(`id`) ON UPDATE no action ON DELETE cascade
) WITHOUT ROWID;
--> statement-breakpoint
CREATE UNIQUE INDEX `readings_by_seq` ON `readings` (`series_id`,`seq`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`reference` text NOT NULL,
	`title` text NOT NULL,
	`location_ids` text NOT NULL,
	`from_time` integer NOT NULL,
	`to_time` integer NOT NULL,
	`pdf_path` text NOT NULL,
	`csv_path` text NOT NULL,
	`reading_count` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`created_at` integer NOT NULL
);
