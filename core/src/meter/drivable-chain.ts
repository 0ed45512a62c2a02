import { getRangeMetres, isImpossibleJump } from './drop-reasons';
import { getMedianSpeed, type Fix } from './fix';
import { getDistance } from './vector';

/** The best chain of fixes that ends at `fix`. */
interface Chain {
  fix: Fix;
  previous: Chain | null;
  score: number;
  /** The distance that the car can have covered since the first fix of the track. */
  rangeMetres: number;
  /** The highest score of this chain and all earlier ones. */
  maxScore: number;
}

/** A chain scores this for each fix, and loses 1 for each metre by which a step is too long. */
const FIX_SCORE = 40;
/** Omitted fixes at the ends of a track keep half their score: a receiver often starts wrong. */
const OMITTED_ENDPOINT_SCORE = FIX_SCORE / 2;
const MAX_LOOKBACK_FIX_COUNT = 300;

/** Metres per second. */
const MIN_PLAUSIBLE_SPEED = 16;
const PLAUSIBLE_SPEED_PER_MEDIAN = 1.3;
const SPEED_WINDOW_FIX_COUNT = 10;

function getPlausibleSpeed(fixes: readonly Fix[], index: number): number {
  const startIndex = Math.max(0, index - SPEED_WINDOW_FIX_COUNT);
  const medianSpeed = getMedianSpeed(fixes.slice(startIndex, index + SPEED_WINDOW_FIX_COUNT));
  return Math.max(MIN_PLAUSIBLE_SPEED, PLAUSIBLE_SPEED_PER_MEDIAN * medianSpeed);
}

function findBestLink(
  chains: readonly Chain[],
  fix: Fix,
  rangeMetres: number,
): Pick<Chain, 'previous' | 'score'> {
  let previous: Chain | null = null;
  let score = chains.length * OMITTED_ENDPOINT_SCORE;
  for (let offset = 1; offset <= MAX_LOOKBACK_FIX_COUNT; offset++) {
    const chain = chains[chains.length - offset];
    if (!chain || chain.maxScore <= score) break;
    if (isImpossibleJump(chain.fix, fix)) continue;
    const excessMetres = getDistance(chain.fix, fix) - (rangeMetres - chain.rangeMetres);
    const linkedScore = chain.score - Math.max(0, excessMetres);
    if (linkedScore > score) {
      previous = chain;
      score = linkedScore;
    }
  }
  return { previous, score: score + FIX_SCORE };
}

function buildChains(fixes: readonly Fix[]): Chain[] {
  const chains: Chain[] = [];
  let rangeMetres = 0;
  let maxScore = 0;
  fixes.forEach((fix, index) => {
    const previousFix = fixes[index - 1] ?? fix;
    rangeMetres += getRangeMetres(previousFix, fix, getPlausibleSpeed(fixes, index));
    const { previous, score } = findBestLink(chains, fix, rangeMetres);
    maxScore = Math.max(maxScore, score);
    chains.push({ fix, previous, score, rangeMetres, maxScore });
  });
  return chains;
}

function findBestChain(chains: readonly Chain[]): Chain | null {
  let bestChain: Chain | null = null;
  let bestScore = 0;
  for (const [index, chain] of chains.entries()) {
    const score = chain.score + (chains.length - 1 - index) * OMITTED_ENDPOINT_SCORE;
    if (score > bestScore) {
      bestChain = chain;
      bestScore = score;
    }
  }
  return bestChain;
}

/**
 * The largest subset of `fixes` that a car could have driven, found by dynamic programming.
 * A jump alone does not say which of its two fixes is wrong, so the whole track decides.
 */
export function selectDrivableChain(fixes: readonly Fix[]): Fix[] {
  const selected: Fix[] = [];
  for (let chain = findBestChain(buildChains(fixes)); chain; chain = chain.previous) {
    selected.push(chain.fix);
  }
  return selected.reverse();
}
