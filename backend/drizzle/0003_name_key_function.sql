-- PostgreSQL parses a generated column's expression on every write to its table, so the
-- expression is kept to one call. A function in PL/pgSQL is never inlined.
CREATE FUNCTION to_name_key(name text) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
-- Gives "Tigist Haile", "Tegest Hayle" and "ትዕግስት ኃይሌ" the same key: "tgst hal".
DECLARE
  a_syllables CONSTANT text :=
    'ሀሐኀአዐባቧቫቯቻቿጫጯዳዷኣኧዓ዗ፋፏጋጏሃሇሓሗኃኇኻ኿ጃጇዣዧቃ'
    'ቇካኯላሏማሟናኗኛኟጳጷፓፗራሯሣሧሳሷሻሿጻጿፃፇታቷጣጧዋዏያዯዛ'
    'ዟ';
  o_and_u_syllables CONSTANT text :=
    'ቡቦቩቮቹቾጩጮዱዶኡኦዑዖፉፎጉጎሁሆሑሖኁኆኹኾጁጆዡዦቁቆኩኮሉሎ'
    'ሙሞኑኖኙኞጱጶፑፖሩሮሡሦሱሶሹሾጹጾፁፆቱቶጡጦዉዎዩዮዙዞ';
  -- A line holds the syllables of one Latin letter, in the order of `consonants`.
  syllables CONSTANT text :=
    'በቡቢባቤብቦቧቨቩቪቫቬቭቮቯ'
    'ቸቹቺቻቼችቾቿጨጩጪጫጬጭጮጯ'
    'ደዱዲዳዴድዶዷ'
    'አኡኢኣኤእኦኧዐዑዒዓዔዕዖ዗'
    'ፈፉፊፋፌፍፎፏ'
    'ገጉጊጋጌግጎጏ'
    'ሀሁሂሃሄህሆሇሐሑሒሓሔሕሖሗኀኁኂኃኄኅኆኇኸኹኺኻኼኽኾ኿'
    'ጀጁጂጃጄጅጆጇዠዡዢዣዤዥዦዧ'
    'ቀቁቂቃቄቅቆቇከኩኪካኬክኮኯ'
    'ለሉሊላሌልሎሏ'
    'መሙሚማሜምሞሟ'
    'ነኑኒናኔንኖኗኘኙኚኛኜኝኞኟ'
    'ጰጱጲጳጴጵጶጷፐፑፒፓፔፕፖፗ'
    'ረሩሪራሬርሮሯ'
    'ሠሡሢሣሤሥሦሧሰሱሲሳሴስሶሷሸሹሺሻሼሽሾሿጸጹጺጻጼጽጾጿፀፁፂፃፄፅፆፇ'
    'ተቱቲታቴትቶቷጠጡጢጣጤጥጦጧ'
    'ወዉዊዋዌውዎዏ'
    'የዩዪያዬይዮዯ'
    'ዘዙዚዛዜዝዞዟ';
  consonants CONSTANT text :=
    'bbbbbbbbbbbbbbbb'
    'cccccccccccccccc'
    'dddddddd'
    'eeeeeeeeeeeeeeee'
    'ffffffff'
    'gggggggg'
    'hhhhhhhhhhhhhhhhhhhhhhhhhhhhhhhh'
    'jjjjjjjjjjjjjjjj'
    'kkkkkkkkkkkkkkkk'
    'llllllll'
    'mmmmmmmm'
    'nnnnnnnnnnnnnnnn'
    'pppppppppppppppp'
    'rrrrrrrr'
    'ssssssssssssssssssssssssssssssssssssssss'
    'tttttttttttttttt'
    'wwwwwwww'
    'yyyyyyyy'
    'zzzzzzzz';
  key text := lower(name);
BEGIN
  key := regexp_replace(key, 't[sz]', 's', 'g');
  key := regexp_replace(key, '([cst])h', '\1', 'g');
  key := replace(key, 'gn', 'n');
  key := replace(key, 'ph', 'f');

  key := regexp_replace(key, '[' || a_syllables || ']', '\&a', 'g');
  key := regexp_replace(key, '[' || o_and_u_syllables || ']', '\&o', 'g');
  key := translate(key, syllables, consonants);
  key := translate(key, 'viéqu', 'beeko');

  key := regexp_replace(key, '[''’]', '', 'g');
  key := regexp_replace(key, '[^a-z0-9]+', ' ', 'g');
  key := replace(key, 'wo', 'w');
  -- Spellings of one name differ most in e, i and y, and in doubled letters.
  key := regexp_replace(key, '(?<=\w)[ey]|e(?=[ao])', '', 'g');
  RETURN regexp_replace(key, '([a-z])\1+', '\1', 'g');
END
$$;--> statement-breakpoint
ALTER TABLE "trips" drop column "rider_name_vector";--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "rider_name_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', to_name_key(rider_name))) STORED;--> statement-breakpoint
ALTER TABLE "users" drop column "name_vector";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "name_vector" "tsvector" GENERATED ALWAYS AS (to_tsvector('simple', to_name_key(name))) STORED;--> statement-breakpoint
-- Dropping a column drops its index.
CREATE INDEX "trips_by_rider_name" ON "trips" USING gin ("rider_name_vector") WHERE rider_name is not null;--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING gin ("name_vector");
