import { transliterateEthiopic } from './transliterate';

const AMHARIC_UNITS = ' and hulet sost arat amist sidist sebat simint zetegn'.split(' ');
const AMHARIC_TENS = ' asra haya selasa arba hamsa silsa seba semanya zetena'.split(' ');
const ENGLISH_UNITS = 'zero one two three four five six seven eight nine'.split(' ');

/** Words that people put in or leave out freely. `kdus` and `kdst` are ቅዱስ and ቅድስት. */
const STOP_WORD = /^(the|of|near|st|saint|[kq][ie]?dd?(us|[ie]?st))$/;

/** Applied in order. Each rule merges Latin letters that are written for one Amharic sound. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/ph/g, 'f'],
  [/gn|ny/g, 'n'],
  [/c(?=[eiy])|t[sz]|z/g, 's'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/j/g, 'g'],
  [/v/g, 'b'],
  [/y/g, 'i'],
  [/w/g, 'u'],
];

/** The letters that vary most between spellings of one name. */
export const WEAK_LETTERS = 'aeiouh';
const WEAK_LETTER_RUNS = new RegExp(`[${WEAK_LETTERS}]+`, 'g');

/** Spells 1 to 99 as they are said in place names: "22" is "haya hulet". */
function spellNumber(word: string): string[] {
  const value = /^\d\d?$/.test(word) ? Number(word) : ENGLISH_UNITS.indexOf(word);
  if (value <= 0) return [word];
  const parts = [AMHARIC_TENS[Math.floor(value / 10)], AMHARIC_UNITS[value % 10]];
  return parts.filter((part): part is string => Boolean(part));
}

function foldSpelling(word: string): string {
  return SPELLING_RULES.reduce((text, [pattern, letters]) => text.replace(pattern, letters), word);
}

/** Splits text in either script into words with one Latin spelling per sound. */
export function foldWords(text: string): string[] {
  const latinText = transliterateEthiopic(text)
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}'’`]/gu, '')
    .toLowerCase();
  const words = latinText.match(/\p{L}+|\d+/gu) ?? [];
  const keywords = words.filter((word) => !STOP_WORD.test(word));
  // "st" alone is the start of "Stadium".
  return (keywords.length > 0 ? keywords : words).flatMap(spellNumber).map(foldSpelling);
}

/** Joins folded words and undoubles letters, so that "Sar Bet" and "Sarbett" have one spelling. */
export function joinWords(words: string[]): string {
  return words.join('').replace(/([a-z])\1/g, '$1');
}

/** Equal for two spellings of one name. */
export function getNameKey(name: string): string {
  return joinWords(foldWords(name));
}

/** The consonants of a folded spelling. Leading weak letters are kept as one `a`. */
export function getSkeleton(spelling: string): string {
  return spelling.replace(WEAK_LETTER_RUNS, (_run, offset) => (offset === 0 ? 'a' : ''));
}
