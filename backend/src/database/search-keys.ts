import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

// These keys are SQL expressions, so PostgreSQL keeps them current in generated columns and
// indexes, and applies the same expression to a query.

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The first syllable of each Ethiopic series, by the Latin letter that stands for its sound. */
const SERIES_BY_LETTER = {
  b: 'በቨ',
  c: 'ቸጨ',
  d: 'ደ',
  e: 'አዐ',
  f: 'ፈ',
  g: 'ገ',
  h: 'ሀሐኀኸ',
  j: 'ጀዠ',
  k: 'ቀከ',
  l: 'ለ',
  m: 'መ',
  n: 'ነኘ',
  p: 'ጰፐ',
  r: 'ረ',
  s: 'ሠሰሸጸፀ',
  t: 'ተጠ',
  w: 'ወ',
  y: 'የ',
  z: 'ዘ',
};
const ALL_SERIES = Object.values(SERIES_BY_LETTER).join('');

/** Code point offsets within a series, whose vowels are e, u, i, a, é, none, o and wa. */
const ALL_OFFSETS = [0, 1, 2, 3, 4, 5, 6, 7];
const A_OFFSETS = [3, 7];
const O_AND_U_OFFSETS = [1, 6];

function listSyllables(series: string, offsets: number[]): string {
  return [...series]
    .flatMap((first) => offsets.map((offset) => String.fromCharCode(first.charCodeAt(0) + offset)))
    .join('');
}

type Replacement = [pattern: string, replacement: string];

const REPLACEMENTS_BEFORE_TRANSLITERATION: Replacement[] = [
  ['t[sz]', 's'],
  ['([cst])h', '\\1'],
  ['gn', 'n'],
  ['ph', 'f'],
  [`[ሀሐኀአዐ${listSyllables(ALL_SERIES, A_OFFSETS)}]`, '\\&a'],
  [`[${listSyllables(ALL_SERIES, O_AND_U_OFFSETS)}]`, '\\&o'],
];

const REPLACEMENTS_AFTER_TRANSLITERATION: Replacement[] = [
  ["['’]", ''],
  ['[^a-z0-9]+', ' '],
  ['wo', 'w'],
  // Spellings of one name differ most in e, i and y, and in doubled letters.
  ['(?<=\\w)[ey]|e(?=[ao])', ''],
  ['([a-z])\\1+', '\\1'],
];

const LETTER_GROUPS = [
  ...Object.entries(SERIES_BY_LETTER).map(([letter, series]) => ({
    letter,
    variants: listSyllables(series, ALL_OFFSETS),
  })),
  { letter: 'b', variants: 'v' },
  { letter: 'e', variants: 'ié' },
  { letter: 'k', variants: 'q' },
  { letter: 'o', variants: 'u' },
];

/** An index or a generated column cannot take bind parameters. */
function toLiteral(text: string): SQL {
  return sql`${text}`.inlineParams();
}

function applyReplacements(text: SQL, replacements: Replacement[]): SQL {
  return replacements.reduce(
    (result, [pattern, replacement]) =>
      sql`regexp_replace(${result}, ${toLiteral(pattern)}, ${toLiteral(replacement)}, 'g')`,
    text,
  );
}

/** Gives "Tigist Haile", "Tegest Hayle" and "ትዕግስት ኃይሌ" the same key: "tgst hal". */
function toNameKey(name: SQLWrapper): SQL {
  const variants = LETTER_GROUPS.map((group) => group.variants).join('');
  const letters = LETTER_GROUPS.map((group) => group.letter.repeat(group.variants.length)).join('');
  const withVowels = applyReplacements(sql`lower(${name})`, REPLACEMENTS_BEFORE_TRANSLITERATION);
  const latin = sql`translate(${withVowels}, ${toLiteral(variants)}, ${toLiteral(letters)})`;
  return applyReplacements(latin, REPLACEMENTS_AFTER_TRANSLITERATION);
}

export function toNameVector(name: SQLWrapper): SQL {
  return sql`to_tsvector('simple', ${toNameKey(name)})`;
}

/** Matches a name vector that has a word starting with each word of `query`. */
export function toNameQuery(query: string): SQL {
  const words = sql`nullif(trim(${toNameKey(sql`${query}::text`)}), '')`;
  return sql`to_tsquery('simple', replace(${words}, ' ', ':* & ') || ':*')`;
}

/** A plate or licence number in upper case, without separators, with አአ and ኦሮ as AA and OR. */
export function toDocumentKey(documentNumber: SQLWrapper): SQL {
  return sql`translate(upper(${documentNumber}), 'አኦሮ -–—._/·፡።', 'AOR')`;
}
