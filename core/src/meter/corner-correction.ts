import type { Noise } from './noise';
import { getSum } from './statistics';
import { getDistance, getTurnAngle } from './vector';
import type { Waypoint } from './waypoints';

interface Turn extends Waypoint {
  /** Radians, positive to the left. */
  angle: number;
}

const MAX_PRECISE_JITTER_METRES = 0.5;
/** A longer step is a gap in the track, which counts as a straight line. */
const MAX_STEP_METRES = 250;
const RIGHT_ANGLE_TOLERANCE_RADIANS = 0.1;

/** Fitted on simulated drives, for a mean error just below zero. */
const SAMPLING_LOSS_PER_SPACING = 0.65;
const SMOOTHING_LOSS_PER_DRIFT = 0.3;
const MAX_SAMPLING_LOSS_RADIANS = 2.6;

function toTurns(corners: readonly Waypoint[]): Turn[] {
  return corners.flatMap((corner, index) => {
    const [previous, next] = [corners[index - 1], corners[index + 1]];
    return previous && next ? { ...corner, angle: getTurnAngle(previous, corner, next) } : [];
  });
}

/** When one step cuts across a right angle, the car drove the triangle's two other sides. */
function getRightAngleLoss(turn: Turn, nextTurn: Turn | undefined): number {
  if (!nextTurn) return 0;
  const hypotenuse = getDistance(turn, nextTurn);
  const isOneStep = hypotenuse <= Math.min(turn.spacingMetres, MAX_STEP_METRES);
  const angleError = Math.abs(Math.abs(turn.angle + nextTurn.angle) - Math.PI / 2);
  const isRightAngle =
    turn.angle * nextTurn.angle > 0 && angleError < RIGHT_ANGLE_TOLERANCE_RADIANS;
  if (!isOneStep || !isRightAngle) return 0;
  return hypotenuse * (Math.cos(turn.angle) + Math.abs(Math.sin(turn.angle)) - 1);
}

/** Sampling and smoothing both cut a corner short. */
function getExpectedLoss({ angle, spacingMetres }: Turn, noise: Noise): number {
  if (spacingMetres > MAX_STEP_METRES) return 0;
  const chordShortfall = 1 - Math.cos(Math.min(Math.abs(angle), MAX_SAMPLING_LOSS_RADIANS) / 2);
  const lengthPerOutwardMetre = 2 * Math.sin(Math.abs(angle) / 2);
  const samplingLoss = SAMPLING_LOSS_PER_SPACING * spacingMetres * chordShortfall;
  const smoothingLoss = SMOOTHING_LOSS_PER_DRIFT * noise.driftMetres * lengthPerOutwardMetre;
  return samplingLoss + smoothingLoss;
}

/**
 * How much shorter the straight lines between `corners` are than the road. A precise track gets
 * only what its geometry shows. In a noisy one that is hidden, so it gets the expected value.
 */
export function getCornerCorrectionMetres(corners: readonly Waypoint[], noise: Noise): number {
  const turns = toTurns(corners);
  if (noise.jitterMetres < MAX_PRECISE_JITTER_METRES) {
    return getSum(turns.map((turn, index) => getRightAngleLoss(turn, turns[index + 1])));
  }
  return getSum(turns.map((turn) => getExpectedLoss(turn, noise)));
}
