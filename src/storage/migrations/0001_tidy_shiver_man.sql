CREATE TABLE `ratio_measurements` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`measured_ratios` text NOT NULL,
	`dismissed_ratios` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `vehicle_profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
