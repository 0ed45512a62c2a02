/** Metres east (`x`) and north (`y`) on a flat projection. */
export interface Vector {
  x: number;
  y: number;
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function interpolatePosition(from: Vector, to: Vector, fraction: number): Vector {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Where on the segment `position` is nearest: 0 at `from`, 1 at `to`. */
export function projectOntoSegment(position: Vector, from: Vector, to: Vector): number {
  const squaredLength = getDistance(from, to) ** 2;
  if (squaredLength === 0) return 0;
  const dotProduct =
    (position.x - from.x) * (to.x - from.x) + (position.y - from.y) * (to.y - from.y);
  return Math.min(1, Math.max(0, dotProduct / squaredLength));
}

/** The change of heading at `corner`, in radians from -π to π, positive to the left. */
export function getTurnAngle(from: Vector, corner: Vector, to: Vector): number {
  const headingIn = Math.atan2(corner.y - from.y, corner.x - from.x);
  const headingOut = Math.atan2(to.y - corner.y, to.x - corner.x);
  const difference = headingOut - headingIn;
  return Math.atan2(Math.sin(difference), Math.cos(difference));
}
