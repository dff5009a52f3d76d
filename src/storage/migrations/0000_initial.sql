CREATE TABLE `practice_drives` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`vehicle_id` text NOT NULL,
	`started_at` text NOT NULL,
	`shift_count` integer DEFAULT 0 NOT NULL,
	`measured_count` integer DEFAULT 0 NOT NULL,
	`matched_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicle_profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `practice_drives_vehicle` ON `practice_drives` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `practice_shifts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`drive_id` integer NOT NULL,
	`recorded_at` text NOT NULL,
	`from_gear` integer NOT NULL,
	`to_gear` integer NOT NULL,
	`result` text NOT NULL,
	`error_rpm` real,
	`error_offset_ms` real,
	`tolerance_rpm` integer NOT NULL,
	`speed_kmh` real NOT NULL,
	`duration_ms` real NOT NULL,
	`braking_g` real NOT NULL,
	`trace` text NOT NULL,
	FOREIGN KEY (`drive_id`) REFERENCES `practice_drives`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `practice_shifts_drive` ON `practice_shifts` (`drive_id`);--> statement-breakpoint
CREATE TABLE `entitlements` (
	`product_id` text PRIMARY KEY NOT NULL,
	`unlocked` integer NOT NULL,
	`transaction_id` text,
	`verified_at` text,
	`token` text,
	`restore_code` text,
	`purchase_status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `ratio_measurements` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`measured_ratios` text NOT NULL,
	`dismissed_ratios` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `vehicle_profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`typeface` text NOT NULL,
	`colour` text NOT NULL,
	`led_start_rpm` integer NOT NULL,
	`led_full_rpm` integer NOT NULL,
	`rev_match_enabled` integer NOT NULL,
	`tolerance_rpm` integer NOT NULL,
	`shift_tones_enabled` integer NOT NULL,
	`peak_hold_s` real NOT NULL,
	`speed_unit` text NOT NULL,
	`safety_accepted` integer NOT NULL,
	`last_adapter_id` text,
	`last_adapter_name` text
);
--> statement-breakpoint
CREATE TABLE `gear_entries` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))) NOT NULL,
	`profile_id` text NOT NULL,
	`gear` integer NOT NULL,
	`transmission_ratio` real,
	`rpm_per_kmh` real,
	`window_pct` real NOT NULL,
	`learned_at` text,
	FOREIGN KEY (`profile_id`) REFERENCES `vehicle_profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `gear_entries_profile_gear` ON `gear_entries` (`profile_id`,`gear`);--> statement-breakpoint
CREATE TABLE `vehicle_profiles` (
	`id` text PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))) NOT NULL,
	`name` text NOT NULL,
	`method` text NOT NULL,
	`gear_count` integer NOT NULL,
	`final_drive` real,
	`second_final_drive` real,
	`second_final_drive_from_gear` integer,
	`tyre_circumference_mm` integer,
	`idle_rpm` integer,
	`redline_rpm` integer NOT NULL,
	`is_active` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
