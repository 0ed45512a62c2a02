const ETHIOPIC_SYLLABLES = /[\u1200-\u1357]/g;
const FIRST_SYLLABLE_CODE = 0x1200;

/**
 * Unicode lays the syllables out in rows of eight, one row per consonant. Homophones such as
 * ሀ, ሐ and ኀ get the same consonant, and `_` marks the silent rows አ and ዐ.
 */
const CONSONANTS =
  'h l h m s r s sh k kw k kw b v t ch h hw n gn _ k kw h hw w _ z j y d d j g gw g t ch p ts ts f p'.split(
    ' ',
  );
const VOWELS = ['e', 'u', 'i', 'a', 'e', '', 'o', 'wa'];
const SILENT_ROW_VOWELS = ['a', 'u', 'i', 'a', 'e', 'e', 'o', 'e'];

function transliterateSyllable(syllable: string): string {
  const offset = syllable.charCodeAt(0) - FIRST_SYLLABLE_CODE;
  const consonant = CONSONANTS[Math.floor(offset / VOWELS.length)];
  const order = offset % VOWELS.length;
  if (consonant === '_') return SILENT_ROW_VOWELS[order] ?? '';
  // ሀ sounds like ሃ.
  if (consonant === 'h' && order === 0) return 'ha';
  return `${consonant}${VOWELS[order]}`;
}

/** Writes Ethiopic syllables in Latin letters by their sound, and leaves other text as it is. */
export function transliterateEthiopic(text: string): string {
  return text.replace(ETHIOPIC_SYLLABLES, transliterateSyllable);
}
