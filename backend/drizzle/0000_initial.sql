CREATE TYPE "public"."incident_kind" AS ENUM('sos', 'long_stop', 'off_route', 'silent_phone', 'unsafe', 'pin_locked', 'report');--> statement-breakpoint
CREATE TYPE "public"."incident_outcome" AS ENUM('everyone_safe', 'false_alarm', 'emergency_services', 'account_suspended', 'property_returned', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_category" AS ENUM('lost_property', 'behaviour', 'dangerous_driving', 'wrong_person', 'fare', 'other');--> statement-breakpoint
CREATE TYPE "public"."offer_response" AS ENUM('pending', 'accepted', 'declined', 'expired');--> statement-breakpoint
CREATE TYPE "public"."message_channel" AS ENUM('sms', 'mail');--> statement-breakpoint
CREATE TYPE "public"."place_kind" AS ENUM('neighbourhood', 'square', 'rail_station', 'bus_station', 'airport', 'hospital', 'university', 'school', 'hotel', 'mall', 'market', 'church', 'mosque', 'condominium', 'embassy', 'office', 'bank', 'landmark', 'town', 'other');--> statement-breakpoint
CREATE TYPE "public"."offline_reason" AS ENUM('missed_offers', 'not_eligible');--> statement-breakpoint
CREATE TYPE "public"."ride_check_answer" AS ENUM('ok', 'not_ok');--> statement-breakpoint
CREATE TYPE "public"."ride_check_cause" AS ENUM('long_stop', 'off_route');--> statement-breakpoint
CREATE TYPE "public"."sms_quota" AS ENUM('trip', 'sos');--> statement-breakpoint
CREATE TYPE "public"."message_phrase" AS ENUM('at_gate', 'coming_out', 'please_wait', 'where_are_you', 'on_my_way', 'i_am_here', 'in_traffic', 'cannot_find_you');--> statement-breakpoint
CREATE TYPE "public"."trip_party" AS ENUM('passenger', 'driver');--> statement-breakpoint
CREATE TYPE "public"."cancelling_party" AS ENUM('passenger', 'driver', 'system');--> statement-breakpoint
CREATE TYPE "public"."review_flag" AS ENUM('no_track', 'over_estimate', 'started_after_cancel');--> statement-breakpoint
CREATE TYPE "public"."status_cause" AS ENUM('driver_cancelled', 'claim_lapsed', 'no_show', 'operator');--> statement-breakpoint
CREATE TYPE "public"."trip_actor" AS ENUM('passenger', 'driver', 'operator', 'system');--> statement-breakpoint
CREATE TYPE "public"."trip_status" AS ENUM('searching', 'scheduled', 'assigned', 'arriving', 'arrived', 'in_progress', 'completed', 'cancelled', 'no_driver');--> statement-breakpoint
CREATE TYPE "public"."approval" AS ENUM('pending', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."gender" AS ENUM('female');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('am', 'en');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('passenger', 'driver', 'operator');--> statement-breakpoint
CREATE TYPE "public"."user_status" AS ENUM('active', 'suspended', 'deleted');--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"operator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_user_id" uuid,
	"trip_id" uuid,
	"reason" text,
	"details" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocked_pairs" (
	"passenger_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocked_pairs_passenger_id_driver_id_pk" PRIMARY KEY("passenger_id","driver_id")
);
--> statement-breakpoint
CREATE TABLE "fare_config" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"base" integer NOT NULL,
	"per_km" integer NOT NULL,
	"per_min" integer NOT NULL,
	"minimum" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	CONSTRAINT "fare_config_single_row" CHECK (singleton)
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"owner_id" uuid NOT NULL,
	"label" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incident_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"incident_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" "incident_kind" NOT NULL,
	"urgent" boolean NOT NULL,
	"category" "report_category",
	"text" text,
	"trip_id" uuid,
	"reporter_id" uuid,
	"people" jsonb NOT NULL,
	"car" jsonb,
	"position" jsonb,
	"position_at" timestamp (3) with time zone,
	"phone_reported_at" timestamp (3) with time zone,
	"notified_contact_count" smallint DEFAULT 0 NOT NULL,
	"raised_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"escalation_due_at" timestamp (3) with time zone,
	"escalated_at" timestamp (3) with time zone,
	"taken_by" uuid,
	"taken_at" timestamp (3) with time zone,
	"closed_by" uuid,
	"closed_at" timestamp (3) with time zone,
	"outcome" "incident_outcome"
);
--> statement-breakpoint
CREATE TABLE "trip_offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"pickup_km" double precision NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"response" "offer_response" DEFAULT 'pending' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outbox_messages" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "outbox_messages_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"mentioned_user_id" uuid,
	"trip_id" uuid,
	"channel" "message_channel" NOT NULL,
	"recipient" text NOT NULL,
	"subject" text NOT NULL,
	"text" text NOT NULL,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"id" text PRIMARY KEY NOT NULL,
	"revision" serial NOT NULL,
	"name" text NOT NULL,
	"name_am" text NOT NULL,
	"alt_names" text[] NOT NULL,
	"kind" "place_kind" NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "driver_presence" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"online" boolean DEFAULT false NOT NULL,
	"busy" boolean DEFAULT false NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"heading" real,
	"grid_cell" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"consecutive_expired_offers" smallint DEFAULT 0 NOT NULL,
	"offline_reason" "offline_reason"
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"from_user" uuid NOT NULL,
	"to_user" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_stars_range" CHECK (stars between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "ride_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"trip_id" uuid NOT NULL,
	"party" "trip_party" NOT NULL,
	"cause" "ride_check_cause" NOT NULL,
	"asked_at" timestamp (3) with time zone NOT NULL,
	"answer_due_at" timestamp (3) with time zone,
	"answer" "ride_check_answer"
);
--> statement-breakpoint
CREATE TABLE "ride_monitors" (
	"trip_id" uuid PRIMARY KEY NOT NULL,
	"state" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contact" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"contact" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" smallint DEFAULT 0 NOT NULL,
	"used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"token" text PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"trip_id" uuid,
	"incident_id" uuid
);
--> statement-breakpoint
CREATE TABLE "sms_usage" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"quota" "sms_quota" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trusted_contacts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"language" "language" NOT NULL,
	"shares_night_trips" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"passenger_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"sender" "trip_party" NOT NULL,
	"phrase" "message_phrase",
	"text" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_points" (
	"trip_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"accuracy" double precision,
	CONSTRAINT "trip_points_trip_id_at_pk" PRIMARY KEY("trip_id","at")
);
--> statement-breakpoint
CREATE TABLE "trip_transitions" (
	"trip_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"status" "trip_status" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor" "trip_actor" NOT NULL,
	"actor_id" uuid,
	"reason" text,
	CONSTRAINT "trip_transitions_trip_id_version_pk" PRIMARY KEY("trip_id","version")
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"status" "trip_status" NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"status_cause" "status_cause",
	"passenger_id" uuid NOT NULL,
	"rider_name" text,
	"rider_phone" text,
	"driver_id" uuid,
	"car" jsonb,
	"pickup" jsonb NOT NULL,
	"destination" jsonb NOT NULL,
	"note" text,
	"scheduled_for" timestamp (3) with time zone,
	"claimed" boolean DEFAULT false NOT NULL,
	"unclaimed_notice_due_at" timestamp (3) with time zone,
	"search_expires_at" timestamp (3) with time zone,
	"no_show_allowed_at" timestamp (3) with time zone,
	"pin" text,
	"pin_failure_count" smallint DEFAULT 0 NOT NULL,
	"pin_locked_until" timestamp (3) with time zone,
	"fare_rates" jsonb NOT NULL,
	"est_fare" integer NOT NULL,
	"est_km" double precision NOT NULL,
	"est_min" integer NOT NULL,
	"actual_km" double precision,
	"actual_min" integer,
	"final_fare" integer,
	"fare_corrected" boolean DEFAULT false NOT NULL,
	"review_flag" "review_flag",
	"reviewed_at" timestamp (3) with time zone,
	"cancelled_by" "cancelling_party",
	"late_cancel" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"assigned_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "driver_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"gender_declared" "gender" NOT NULL,
	"licence_no" text NOT NULL,
	"licence_expiry" date NOT NULL,
	"licence_photo_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"plate_key" text GENERATED ALWAYS AS (translate(upper(plate), 'አኦሮ -–—._/·፡።', 'AOR')) STORED,
	"car_make" text NOT NULL,
	"car_model" text NOT NULL,
	"car_colour" text NOT NULL,
	"approval" "approval" DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"reviewed_by" uuid,
	"submitted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"role" "role" NOT NULL,
	"name" text NOT NULL,
	"name_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(translate(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(lower(name), 't[sz]', 's', 'g'), '([cst])h', '\1', 'g'), 'gn', 'n', 'g'), 'ph', 'f', 'g'), '[ሀሐኀአዐባቧቫቯቻቿጫጯዳዷኣኧዓ዗ፋፏጋጏሃሇሓሗኃኇኻ኿ጃጇዣዧቃቇካኯላሏማሟናኗኛኟጳጷፓፗራሯሣሧሳሷሻሿጻጿፃፇታቷጣጧዋዏያዯዛዟ]', '\&a', 'g'), '[ቡቦቩቮቹቾጩጮዱዶኡኦዑዖፉፎጉጎሁሆሑሖኁኆኹኾጁጆዡዦቁቆኩኮሉሎሙሞኑኖኙኞጱጶፑፖሩሮሡሦሱሶሹሾጹጾፁፆቱቶጡጦዉዎዩዮዙዞ]', '\&o', 'g'), 'በቡቢባቤብቦቧቨቩቪቫቬቭቮቯቸቹቺቻቼችቾቿጨጩጪጫጬጭጮጯደዱዲዳዴድዶዷአኡኢኣኤእኦኧዐዑዒዓዔዕዖ዗ፈፉፊፋፌፍፎፏገጉጊጋጌግጎጏሀሁሂሃሄህሆሇሐሑሒሓሔሕሖሗኀኁኂኃኄኅኆኇኸኹኺኻኼኽኾ኿ጀጁጂጃጄጅጆጇዠዡዢዣዤዥዦዧቀቁቂቃቄቅቆቇከኩኪካኬክኮኯለሉሊላሌልሎሏመሙሚማሜምሞሟነኑኒናኔንኖኗኘኙኚኛኜኝኞኟጰጱጲጳጴጵጶጷፐፑፒፓፔፕፖፗረሩሪራሬርሮሯሠሡሢሣሤሥሦሧሰሱሲሳሴስሶሷሸሹሺሻሼሽሾሿጸጹጺጻጼጽጾጿፀፁፂፃፄፅፆፇተቱቲታቴትቶቷጠጡጢጣጤጥጦጧወዉዊዋዌውዎዏየዩዪያዬይዮዯዘዙዚዛዜዝዞዟviéqu', 'bbbbbbbbbbbbbbbbccccccccccccccccddddddddeeeeeeeeeeeeeeeeffffffffgggggggghhhhhhhhhhhhhhhhhhhhhhhhhhhhhhhhjjjjjjjjjjjjjjjjkkkkkkkkkkkkkkkkllllllllmmmmmmmmnnnnnnnnnnnnnnnnpppppppppppppppprrrrrrrrssssssssssssssssssssssssssssssssssssssssttttttttttttttttwwwwwwwwyyyyyyyyzzzzzzzzbeeko'), '[''’]', '', 'g'), '[^a-z0-9]+', ' ', 'g'), 'wo', 'w', 'g'), '(?<=\w)[ey]|e(?=[ao])', '', 'g'), '([a-z])\1+', '\1', 'g'))) STORED,
	"phone" text NOT NULL,
	"photo_id" uuid,
	"language" "language" NOT NULL,
	"rating_avg" double precision,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"status" "user_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_operator_id_users_id_fk" FOREIGN KEY ("operator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_pairs" ADD CONSTRAINT "blocked_pairs_passenger_id_users_id_fk" FOREIGN KEY ("passenger_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_pairs" ADD CONSTRAINT "blocked_pairs_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fare_config" ADD CONSTRAINT "fare_config_updated_by_users_id_fk" FOREIGN KEY ("updated_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incident_notes" ADD CONSTRAINT "incident_notes_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_offers" ADD CONSTRAINT "trip_offers_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_offers" ADD CONSTRAINT "trip_offers_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_presence" ADD CONSTRAINT "driver_presence_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_to_user_users_id_fk" FOREIGN KEY ("to_user") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ride_checks" ADD CONSTRAINT "ride_checks_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trusted_contacts" ADD CONSTRAINT "trusted_contacts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_messages" ADD CONSTRAINT "trip_messages_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_points" ADD CONSTRAINT "trip_points_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_transitions" ADD CONSTRAINT "trip_transitions_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_passenger_id_users_id_fk" FOREIGN KEY ("passenger_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_profiles" ADD CONSTRAINT "driver_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_profiles" ADD CONSTRAINT "driver_profiles_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_entries_by_time" ON "audit_entries" USING btree ("at");--> statement-breakpoint
CREATE INDEX "audit_entries_by_action" ON "audit_entries" USING btree ("action","at");--> statement-breakpoint
CREATE INDEX "audit_entries_by_subject_user" ON "audit_entries" USING btree ("subject_user_id","at");--> statement-breakpoint
CREATE INDEX "audit_entries_by_trip" ON "audit_entries" USING btree ("trip_id","at");--> statement-breakpoint
CREATE INDEX "favourites_by_owner" ON "favourites" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "incident_notes_by_incident" ON "incident_notes" USING btree ("incident_id");--> statement-breakpoint
CREATE INDEX "incidents_open_by_reporter" ON "incidents" USING btree ("reporter_id") WHERE closed_at is null;--> statement-breakpoint
CREATE INDEX "incidents_closed_by_time" ON "incidents" USING btree ("closed_at","id") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "incidents_by_escalation_deadline" ON "incidents" USING btree ("escalation_due_at") WHERE escalation_due_at is not null;--> statement-breakpoint
CREATE INDEX "incidents_by_trip" ON "incidents" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "incidents_by_person" ON "incidents" USING gin ("people" jsonb_path_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "trip_offers_one_pending_per_trip" ON "trip_offers" USING btree ("trip_id") WHERE response = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "trip_offers_one_pending_per_driver" ON "trip_offers" USING btree ("driver_id") WHERE response = 'pending';--> statement-breakpoint
CREATE INDEX "trip_offers_by_trip" ON "trip_offers" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "outbox_messages_by_due_time" ON "outbox_messages" USING btree ("channel","next_attempt_at");--> statement-breakpoint
CREATE INDEX "outbox_messages_by_trip" ON "outbox_messages" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "places_by_revision" ON "places" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "driver_presence_free_by_cell" ON "driver_presence" USING btree ("grid_cell") WHERE online and not busy;--> statement-breakpoint
CREATE UNIQUE INDEX "ratings_one_per_trip_and_rater" ON "ratings" USING btree ("trip_id","from_user");--> statement-breakpoint
CREATE INDEX "ratings_by_recipient" ON "ratings" USING btree ("to_user","created_at");--> statement-breakpoint
CREATE INDEX "ride_checks_by_trip" ON "ride_checks" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "ride_checks_by_deadline" ON "ride_checks" USING btree ("answer_due_at") WHERE answer_due_at is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_contact" ON "sessions" USING btree ("contact");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_contact" ON "sign_in_codes" USING btree ("contact","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "share_links_one_per_owner_and_trip" ON "share_links" USING btree ("owner_id","trip_id");--> statement-breakpoint
CREATE INDEX "sms_usage_by_user" ON "sms_usage" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trusted_contacts_one_per_phone" ON "trusted_contacts" USING btree ("owner_id","phone");--> statement-breakpoint
CREATE INDEX "trip_messages_by_trip" ON "trip_messages" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_messages_by_passenger" ON "trip_messages" USING btree ("passenger_id");--> statement-breakpoint
CREATE INDEX "trip_messages_by_driver" ON "trip_messages" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "trip_points_by_time" ON "trip_points" USING btree ("at");--> statement-breakpoint
CREATE UNIQUE INDEX "trips_one_live_per_driver" ON "trips" USING btree ("driver_id") WHERE ended_at is null and not claimed and driver_id is not null;--> statement-breakpoint
CREATE INDEX "trips_open_by_passenger" ON "trips" USING btree ("passenger_id") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "trips_claims_by_driver" ON "trips" USING btree ("driver_id") WHERE claimed;--> statement-breakpoint
CREATE INDEX "trips_searches_by_deadline" ON "trips" USING btree ("search_expires_at") WHERE search_expires_at is not null;--> statement-breakpoint
CREATE INDEX "trips_open_pre_orders" ON "trips" USING btree ("scheduled_for") WHERE ended_at is null and scheduled_for is not null;--> statement-breakpoint
CREATE INDEX "trips_by_passenger" ON "trips" USING btree ("passenger_id","created_at");--> statement-breakpoint
CREATE INDEX "trips_by_driver" ON "trips" USING btree ("driver_id","created_at") WHERE driver_id is not null;--> statement-breakpoint
CREATE INDEX "trips_ended_by_driver" ON "trips" USING btree ("driver_id","ended_at") WHERE ended_at is not null;--> statement-breakpoint
CREATE INDEX "trips_ended_by_passenger" ON "trips" USING btree ("passenger_id","ended_at") WHERE ended_at is not null;--> statement-breakpoint
CREATE INDEX "trips_open_by_creation" ON "trips" USING btree ("created_at") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "trips_by_rider_name" ON "trips" USING gin (to_tsvector('simple', regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(translate(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(regexp_replace(lower(rider_name), 't[sz]', 's', 'g'), '([cst])h', '\1', 'g'), 'gn', 'n', 'g'), 'ph', 'f', 'g'), '[ሀሐኀአዐባቧቫቯቻቿጫጯዳዷኣኧዓ዗ፋፏጋጏሃሇሓሗኃኇኻ኿ጃጇዣዧቃቇካኯላሏማሟናኗኛኟጳጷፓፗራሯሣሧሳሷሻሿጻጿፃፇታቷጣጧዋዏያዯዛዟ]', '\&a', 'g'), '[ቡቦቩቮቹቾጩጮዱዶኡኦዑዖፉፎጉጎሁሆሑሖኁኆኹኾጁጆዡዦቁቆኩኮሉሎሙሞኑኖኙኞጱጶፑፖሩሮሡሦሱሶሹሾጹጾፁፆቱቶጡጦዉዎዩዮዙዞ]', '\&o', 'g'), 'በቡቢባቤብቦቧቨቩቪቫቬቭቮቯቸቹቺቻቼችቾቿጨጩጪጫጬጭጮጯደዱዲዳዴድዶዷአኡኢኣኤእኦኧዐዑዒዓዔዕዖ዗ፈፉፊፋፌፍፎፏገጉጊጋጌግጎጏሀሁሂሃሄህሆሇሐሑሒሓሔሕሖሗኀኁኂኃኄኅኆኇኸኹኺኻኼኽኾ኿ጀጁጂጃጄጅጆጇዠዡዢዣዤዥዦዧቀቁቂቃቄቅቆቇከኩኪካኬክኮኯለሉሊላሌልሎሏመሙሚማሜምሞሟነኑኒናኔንኖኗኘኙኚኛኜኝኞኟጰጱጲጳጴጵጶጷፐፑፒፓፔፕፖፗረሩሪራሬርሮሯሠሡሢሣሤሥሦሧሰሱሲሳሴስሶሷሸሹሺሻሼሽሾሿጸጹጺጻጼጽጾጿፀፁፂፃፄፅፆፇተቱቲታቴትቶቷጠጡጢጣጤጥጦጧወዉዊዋዌውዎዏየዩዪያዬይዮዯዘዙዚዛዜዝዞዟviéqu', 'bbbbbbbbbbbbbbbbccccccccccccccccddddddddeeeeeeeeeeeeeeeeffffffffgggggggghhhhhhhhhhhhhhhhhhhhhhhhhhhhhhhhjjjjjjjjjjjjjjjjkkkkkkkkkkkkkkkkllllllllmmmmmmmmnnnnnnnnnnnnnnnnpppppppppppppppprrrrrrrrssssssssssssssssssssssssssssssssssssssssttttttttttttttttwwwwwwwwyyyyyyyyzzzzzzzzbeeko'), '[''’]', '', 'g'), '[^a-z0-9]+', ' ', 'g'), 'wo', 'w', 'g'), '(?<=\w)[ey]|e(?=[ao])', '', 'g'), '([a-z])\1+', '\1', 'g'))) WHERE rider_name is not null;--> statement-breakpoint
CREATE INDEX "trips_by_plate_suffix" ON "trips" USING btree (reverse(translate(upper(car ->> 'plate'), 'አኦሮ -–—._/·፡።', 'AOR')) text_pattern_ops) WHERE car is not null and ended_at is not null;--> statement-breakpoint
CREATE INDEX "trips_fares_by_end" ON "trips" USING btree ("ended_at") WHERE final_fare is not null;--> statement-breakpoint
CREATE INDEX "trips_by_creation" ON "trips" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "trips_by_rider_phone" ON "trips" USING btree ("rider_phone","created_at") WHERE rider_phone is not null;--> statement-breakpoint
CREATE INDEX "trips_awaiting_review" ON "trips" USING btree ("created_at") WHERE review_flag is not null and reviewed_at is null;--> statement-breakpoint
CREATE INDEX "driver_profiles_by_licence_no" ON "driver_profiles" USING btree (translate(upper(licence_no), 'አኦሮ -–—._/·፡።', 'AOR'));--> statement-breakpoint
CREATE INDEX "driver_profiles_by_licence_photo" ON "driver_profiles" USING btree ("licence_photo_id");--> statement-breakpoint
CREATE INDEX "driver_profiles_pending" ON "driver_profiles" USING btree ("submitted_at") WHERE approval = 'pending';--> statement-breakpoint
CREATE INDEX "driver_profiles_approved_by_expiry" ON "driver_profiles" USING btree ("licence_expiry") WHERE approval = 'approved';--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING gin ("name_vector");--> statement-breakpoint
CREATE INDEX "users_by_role" ON "users" USING btree ("role","created_at");--> statement-breakpoint
CREATE INDEX "users_by_phone" ON "users" USING btree ("phone" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_by_phone_suffix" ON "users" USING btree (reverse(phone) text_pattern_ops);--> statement-breakpoint
CREATE INDEX "users_by_photo" ON "users" USING btree ("photo_id") WHERE photo_id is not null;--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("role","created_at") WHERE status = 'suspended';