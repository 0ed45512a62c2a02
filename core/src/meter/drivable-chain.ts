import { getRangeMetres, isImpossibleJump } from './drop-reasons';
import { getStepSpeeds, type Fix } from './fix';
import { getMedian } from './statistics';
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
const OMITTED_FIX_SCORE = 12;
const MAX_SCORED_OMISSION_COUNT = 12;
const MAX_LOOKBACK_FIX_COUNT = 300;

/** Metres per second. */
const MIN_PLAUSIBLE_SPEED = 16;
const PLAUSIBLE_SPEED_PER_MEDIAN = 1.3;
const SPEED_WINDOW_FIX_COUNT = 10;

/** A receiver often starts wrong, so a few fixes omitted at an end keep part of their score. */
function getOmissionScore(omittedCount: number): number {
  return Math.min(omittedCount, MAX_SCORED_OMISSION_COUNT) * OMITTED_FIX_SCORE;
}

function getPlausibleSpeed(speeds: readonly number[], index: number): number {
  const startIndex = Math.max(0, index - SPEED_WINDOW_FIX_COUNT);
  const medianSpeed = getMedian(speeds.slice(startIndex, index + SPEED_WINDOW_FIX_COUNT));
  return Math.max(MIN_PLAUSIBLE_SPEED, PLAUSIBLE_SPEED_PER_MEDIAN * medianSpeed);
}

function findBestLink(
  chains: readonly Chain[],
  fix: Fix,
  rangeMetres: number,
): Pick<Chain, 'previous' | 'score'> {
  let previous: Chain | null = null;
  let score = getOmissionScore(chains.length);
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
  const speeds = getStepSpeeds(fixes);
  let rangeMetres = 0;
  let maxScore = 0;
  fixes.forEach((fix, index) => {
    const previousFix = fixes[index - 1] ?? fix;
    rangeMetres += getRangeMetres(previousFix, fix, getPlausibleSpeed(speeds, index));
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
    const score = chain.score + getOmissionScore(chains.length - 1 - index);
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
