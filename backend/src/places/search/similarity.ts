import { WEAK_LETTERS } from './fold';

const TYPO_COST = 1;
const WEAK_LETTER_COST = 0.35;
const SWAP_COST = 0.6;
/** The edit cost allowed per typed letter: one typo in four letters. */
const MAX_ERROR = 0.26;
/** Letters past this count are worth half, so that a long phrase cannot hide a wrong word. */
const FULL_WEIGHT_LETTERS = 7;
/** Scaled by the part of the spelling that is not typed yet. */
const PREFIX_PENALTY = 0.22;

const COSTS_BY_CHARACTER_CODE = new Float64Array(128).fill(TYPO_COST);
for (const letter of WEAK_LETTERS) COSTS_BY_CHARACTER_CODE[letter.charCodeAt(0)] = WEAK_LETTER_COST;

function getLetterCost(characterCode: number): number {
  return COSTS_BY_CHARACTER_CODE[characterCode] ?? TYPO_COST;
}

/**
 * Returns a function that rates a folded spelling against `typed`: 1 when they are equal, less
 * for each edit and for a half-typed word, and 0 when they differ too much. The edit cost is the
 * optimal string alignment distance, with a lower cost for vowels and `h`.
 */
export function createSimilarityScorer(typed: string): (spelling: string) => number {
  const letterCount = Math.min(typed.length, (typed.length + FULL_WEIGHT_LETTERS) / 2);
  const maxCost = MAX_ERROR * letterCount;
  // The table has a row per prefix of the spelling and a column per prefix of `typed`.
  const rowLength = typed.length + 1;
  const costs = [0];
  const getCost = (cell: number): number => costs[cell] ?? Infinity;
  for (let column = 1; column < rowLength; column += 1) {
    costs[column] = getCost(column - 1) + getLetterCost(typed.charCodeAt(column - 1));
  }

  return (spelling) => {
    let similarity = 0;
    for (let row = 1; row <= spelling.length; row += 1) {
      const code = spelling.charCodeAt(row - 1);
      const letterCost = getLetterCost(code);
      let cell = row * rowLength;
      let cost = getCost(cell - rowLength) + letterCost;
      let rowMinimum = cost;
      costs[cell] = cost;

      for (let column = 1; column < rowLength; column += 1) {
        const typedCode = typed.charCodeAt(column - 1);
        const typedCost = getLetterCost(typedCode);
        const replaceCost = typedCode === code ? 0 : Math.max(typedCost, letterCost);
        cell += 1;
        cost = Math.min(
          cost + typedCost,
          getCost(cell - rowLength) + letterCost,
          getCost(cell - rowLength - 1) + replaceCost,
        );
        const isSwap =
          row > 1 &&
          column > 1 &&
          typedCode === spelling.charCodeAt(row - 2) &&
          code === typed.charCodeAt(column - 2);
        if (isSwap) cost = Math.min(cost, getCost(cell - 2 * rowLength - 2) + SWAP_COST);
        costs[cell] = cost;
        rowMinimum = Math.min(rowMinimum, cost);
      }

      if (rowMinimum > maxCost) break;
      if (cost <= maxCost) {
        const prefixPenalty = PREFIX_PENALTY * (1 - row / spelling.length);
        similarity = Math.max(similarity, 1 - cost / letterCount - prefixPenalty);
      }
    }
    return similarity;
  };
}
