-- Free space in each page lets an update stay in its page and write no index entry.
ALTER TABLE "driver_presence" SET (fillfactor = 50);--> statement-breakpoint
ALTER TABLE "trips" SET (fillfactor = 80);
