import { WEAK_LETTERS } from './fold';

const TYPO_COST = 1;
const WEAK_LETTER_COST = 0.35;
const SWAP_COST = 0.6;
/** Ranks a whole word above a longer word that starts with it. */
const PREFIX_PENALTY = 0.12;

function getLetterCost(letter: string): number {
  return WEAK_LETTERS.includes(letter) ? WEAK_LETTER_COST : TYPO_COST;
}

/**
 * The edit cost from `typed` to each prefix of `spelling`, by prefix length. This is the optimal
 * string alignment distance, with a lower cost for vowels and `h`.
 */
function getEditCosts(typed: string, spelling: string): number[] {
  const letterCosts = [...spelling].map(getLetterCost);
  let olderRow: number[] = [];
  let previousRow = [0];
  letterCosts.forEach((cost, column) => previousRow.push((previousRow[column] ?? 0) + cost));

  for (let index = 0; index < typed.length; index += 1) {
    const letter = typed.charAt(index);
    const typedCost = getLetterCost(letter);
    const row = [(previousRow[0] ?? 0) + typedCost];
    for (let column = 0; column < letterCosts.length; column += 1) {
      const letterCost = letterCosts[column] ?? 0;
      const replaceCost = letter === spelling[column] ? 0 : Math.max(typedCost, letterCost);
      const swapped =
        index > 0 &&
        column > 0 &&
        letter === spelling[column - 1] &&
        typed[index - 1] === spelling[column];
      row.push(
        Math.min(
          (previousRow[column] ?? 0) + replaceCost,
          (previousRow[column + 1] ?? 0) + typedCost,
          (row[column] ?? 0) + letterCost,
          swapped ? (olderRow[column - 1] ?? 0) + SWAP_COST : Infinity,
        ),
      );
    }
    olderRow = previousRow;
    previousRow = row;
  }
  return previousRow;
}

/** 1 when two folded spellings are equal, less for each edit and for a half-typed word. */
export function getSimilarity(typed: string, spelling: string): number {
  const costs = getEditCosts(typed, spelling);
  const wholeError = (costs.at(-1) ?? 0) / typed.length;
  const prefixError = Math.min(...costs) / typed.length + PREFIX_PENALTY;
  return 1 - Math.min(wholeError, prefixError);
}
