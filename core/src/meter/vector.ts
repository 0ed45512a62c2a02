export interface Vector {
  x: number;
  y: number;
}

export function getDistance(from: Vector, to: Vector): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
