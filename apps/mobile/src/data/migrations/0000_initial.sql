CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`slug` text,
	`name` text NOT NULL,
	`aliases` text NOT NULL,
	`instruction_steps` text NOT NULL,
	`image_urls` text NOT NULL,
	`muscles` text NOT NULL,
	`secondary_muscles` text NOT NULL,
	`equipment` text,
	`category` text NOT NULL,
	`load_type` text NOT NULL,
	`note` text NOT NULL,
	`photo_file_name` text,
	`is_custom` integer NOT NULL,
	`last_weight_kg` real,
	`last_increment_kg` real,
	`source_file_id` text,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	FOREIGN KEY (`source_file_id`) REFERENCES `source_files`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "name_length" CHECK(length("name") BETWEEN 1 AND 80),
	CONSTRAINT "note_length" CHECK(length("note") BETWEEN 0 AND 2000),
	CONSTRAINT "equipment_enum" CHECK("equipment" IN ('barbell', 'dumbbell', 'cable', 'machine', 'smithMachine', 'bodyweight', 'other')),
	CONSTRAINT "category_enum" CHECK("category" IN ('push', 'pull', 'legs', 'core', 'none')),
	CONSTRAINT "load_type_enum" CHECK("load_type" IN ('external', 'bodyweight', 'assisted')),
	CONSTRAINT "last_weight_kg_range" CHECK("last_weight_kg" BETWEEN 0 AND 1000),
	CONSTRAINT "last_increment_kg_range" CHECK("last_increment_kg" BETWEEN 0.1 AND 100)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `exercises_slug_unique` ON `exercises` (`slug`);--> statement-breakpoint
CREATE TABLE `program_slots` (
	`id` text PRIMARY KEY NOT NULL,
	`day` text NOT NULL,
	`position` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`alternative_ids` text NOT NULL,
	`sets` integer NOT NULL,
	`rep_min` integer NOT NULL,
	`rep_max` integer NOT NULL,
	`increment_kg` real,
	`rest_mode` text NOT NULL,
	`weight_kg` real NOT NULL,
	`deload_dismissed_at` integer,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "day_enum" CHECK("day" IN ('push', 'pull', 'legs')),
	CONSTRAINT "position_non_negative" CHECK("position" >= 0),
	CONSTRAINT "sets_range" CHECK("sets" BETWEEN 1 AND 10),
	CONSTRAINT "weight_kg_range" CHECK("weight_kg" BETWEEN 0 AND 1000),
	CONSTRAINT "rep_min_range" CHECK("rep_min" BETWEEN 1 AND 50),
	CONSTRAINT "rep_max_range" CHECK("rep_max" BETWEEN 1 AND 50),
	CONSTRAINT "rep_range_order" CHECK("rep_min" <= "rep_max"),
	CONSTRAINT "increment_kg_range" CHECK("increment_kg" BETWEEN 0.1 AND 100),
	CONSTRAINT "rest_mode_enum" CHECK("rest_mode" IN ('hypertrophy', 'power'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `program_slots_day_exercise` ON `program_slots` (`day`,`exercise_id`);--> statement-breakpoint
CREATE TABLE `session_exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`slot_id` text,
	`is_today_only` integer NOT NULL,
	`position` integer NOT NULL,
	`sets` integer NOT NULL,
	`rep_min` integer NOT NULL,
	`rep_max` integer NOT NULL,
	`increment_kg` real,
	`rest_mode` text NOT NULL,
	`added_set_count` integer NOT NULL,
	`starting_weight_kg` real NOT NULL,
	`weight_kg` real NOT NULL,
	`started_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`is_counted` integer NOT NULL,
	`working_set_count` integer NOT NULL,
	`total_reps` integer NOT NULL,
	`volume_kg` real NOT NULL,
	`top_set_weight_kg` real,
	`top_set_reps` integer,
	`best_one_rep_max_kg` real,
	`best_reps` integer,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`slot_id`) REFERENCES `program_slots`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "position_non_negative" CHECK("position" >= 0),
	CONSTRAINT "sets_non_negative" CHECK("sets" >= 0),
	CONSTRAINT "added_set_count_non_negative" CHECK("added_set_count" >= 0),
	CONSTRAINT "starting_weight_kg_range" CHECK("starting_weight_kg" BETWEEN 0 AND 1000),
	CONSTRAINT "weight_kg_range" CHECK("weight_kg" BETWEEN 0 AND 1000),
	CONSTRAINT "rep_min_range" CHECK("rep_min" BETWEEN 1 AND 50),
	CONSTRAINT "rep_max_range" CHECK("rep_max" BETWEEN 1 AND 50),
	CONSTRAINT "rep_range_order" CHECK("rep_min" <= "rep_max"),
	CONSTRAINT "increment_kg_range" CHECK("increment_kg" BETWEEN 0.1 AND 100),
	CONSTRAINT "rest_mode_enum" CHECK("rest_mode" IN ('hypertrophy', 'power'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `session_exercises_session_exercise` ON `session_exercises` (`session_id`,`exercise_id`);--> statement-breakpoint
CREATE INDEX `session_exercises_by_slot` ON `session_exercises` (`slot_id`) WHERE "slot_id" IS NOT NULL;--> statement-breakpoint
CREATE INDEX `session_exercises_by_start` ON `session_exercises` (`exercise_id`,`is_counted`,`started_at`);--> statement-breakpoint
CREATE INDEX `session_exercises_by_weight` ON `session_exercises` (`exercise_id`,`is_counted`,`top_set_weight_kg`,`started_at`);--> statement-breakpoint
CREATE INDEX `session_exercises_by_one_rep_max` ON `session_exercises` (`exercise_id`,`is_counted`,`best_one_rep_max_kg`,`started_at`);--> statement-breakpoint
CREATE INDEX `session_exercises_by_reps` ON `session_exercises` (`exercise_id`,`is_counted`,`best_reps`,`started_at`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`day` text NOT NULL,
	`state` text NOT NULL,
	`started_at` integer NOT NULL,
	`local_date` text NOT NULL,
	`finished_at` integer,
	`duration_sec` integer,
	`note` text NOT NULL,
	`source_file_id` text,
	`rest_started_at` integer,
	`rest_ends_at` integer,
	`rest_set_entry_id` text,
	`working_set_count` integer NOT NULL,
	`volume_kg` real NOT NULL,
	FOREIGN KEY (`source_file_id`) REFERENCES `source_files`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`rest_set_entry_id`) REFERENCES `set_entries`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "day_enum" CHECK("day" IN ('push', 'pull', 'legs')),
	CONSTRAINT "state_enum" CHECK("state" IN ('active', 'finished', 'discarded')),
	CONSTRAINT "local_date_format" CHECK("local_date" IS date("local_date")),
	CONSTRAINT "duration_sec_range" CHECK("duration_sec" BETWEEN 0 AND 10800),
	CONSTRAINT "note_length" CHECK(length("note") BETWEEN 0 AND 2000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_single_active` ON `sessions` (`state`) WHERE "state" = 'active';--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`state`,`local_date`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`state`,`day`,`local_date`,`started_at`,`duration_sec`);--> statement-breakpoint
CREATE INDEX `sessions_by_source_file` ON `sessions` (`source_file_id`);--> statement-breakpoint
CREATE INDEX `sessions_by_rest_set_entry` ON `sessions` (`rest_set_entry_id`);--> statement-breakpoint
CREATE TABLE `set_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`session_exercise_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`set_index` integer NOT NULL,
	`is_warmup` integer NOT NULL,
	`target_reps` integer NOT NULL,
	`reps` integer NOT NULL,
	`weight_kg` real NOT NULL,
	`completed_at` integer,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`session_exercise_id`) REFERENCES `session_exercises`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "set_index_non_negative" CHECK("set_index" >= 0),
	CONSTRAINT "target_reps_range" CHECK("target_reps" BETWEEN 0 AND 999),
	CONSTRAINT "reps_range" CHECK("reps" BETWEEN 0 AND 999),
	CONSTRAINT "weight_kg_range" CHECK("weight_kg" BETWEEN 0 AND 1000)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `set_entries_set_index` ON `set_entries` (`session_exercise_id`,`is_warmup`,`set_index`);--> statement-breakpoint
CREATE INDEX `set_entries_by_session` ON `set_entries` (`session_id`);--> statement-breakpoint
CREATE INDEX `set_entries_by_exercise` ON `set_entries` (`exercise_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`unit` text NOT NULL,
	`schedule` text NOT NULL,
	`rest_hypertrophy_sec` integer NOT NULL,
	`rest_power_sec` integer NOT NULL,
	`vibrate` integer NOT NULL,
	`light` integer NOT NULL,
	`default_increment_kg` real NOT NULL,
	`color_scheme` text NOT NULL,
	`bar_weight_kg` real NOT NULL,
	`bar_weight_lb` real NOT NULL,
	`plates_kg` text NOT NULL,
	`plates_lb` text NOT NULL,
	`is_setup_dismissed` integer NOT NULL,
	`last_backup_at` integer,
	`backup_reminder_dismissed_at` integer,
	`backup_provider` text NOT NULL,
	`has_requested_alert_permissions` integer NOT NULL,
	CONSTRAINT "single_row" CHECK("id" = 1),
	CONSTRAINT "unit_enum" CHECK("unit" IN ('kg', 'lb')),
	CONSTRAINT "schedule_enum" CHECK("schedule" IN ('three', 'five', 'six')),
	CONSTRAINT "color_scheme_enum" CHECK("color_scheme" IN ('system', 'light', 'dark')),
	CONSTRAINT "backup_provider_enum" CHECK("backup_provider" IN ('none', 'drive')),
	CONSTRAINT "rest_hypertrophy_sec_range" CHECK("rest_hypertrophy_sec" BETWEEN 15 AND 600),
	CONSTRAINT "rest_power_sec_range" CHECK("rest_power_sec" BETWEEN 15 AND 600),
	CONSTRAINT "default_increment_kg_range" CHECK("default_increment_kg" BETWEEN 0.1 AND 100),
	CONSTRAINT "bar_weight_kg_non_negative" CHECK("bar_weight_kg" >= 0),
	CONSTRAINT "bar_weight_lb_non_negative" CHECK("bar_weight_lb" >= 0)
);
--> statement-breakpoint
CREATE TABLE `source_files` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`source` text NOT NULL,
	`imported_at` integer NOT NULL,
	CONSTRAINT "source_enum" CHECK("source" IN ('strong', 'hevy', 'fitnotes', 'trisplit'))
);
