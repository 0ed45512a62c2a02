import type { Random } from './random';

/** The true position of the car, in metres east and north of its start. */
export interface CarState {
  x: number;
  y: number;
}

export interface Drive {
  /** One state per second. */
  states: CarState[];
  trueKm: number;
}

export const JAM_KINDS = ['none', 'standing', 'stop_and_go', 'crawling'] as const;
export type JamKind = (typeof JAM_KINDS)[number];

interface RoadSection {
  metres: number;
  /** Positive to the left. */
  turnRadians: number;
  /** Metres per second. */
  speedLimit: number;
}

interface RoadMetre extends CarState {
  speedLimit: number;
}

const JAM_SECONDS = 20 * 60;
const ACCELERATION = 1.5;
const METRES_PER_TRAFFIC_LIGHT = 1500;

function createArc(radius: number, degrees: number, speedLimit: number): RoadSection {
  const turnRadians = (degrees * Math.PI) / 180;
  return { metres: Math.round(Math.abs(turnRadians) * radius), turnRadians, speedLimit };
}

function createJunction(random: Random): RoadSection[] {
  const side = random.pickItem([-1, 1]);
  switch (random.pickItem(['corner', 'corner', 'fork', 'bend', 'roundabout'] as const)) {
    case 'corner':
      return [createArc(random.getUniform(6, 14), side * 90, random.getUniform(3, 6))];
    case 'fork':
      return [createArc(20, side * random.getUniform(25, 65), 7)];
    case 'bend':
      return [createArc(random.getUniform(100, 400), side * random.getUniform(20, 70), 11)];
    case 'roundabout': {
      const slipRoad = createArc(12, -55, 5);
      const circleDegrees = random.pickItem([20, 110, 110, 200, 200, 290]);
      return [slipRoad, createArc(random.getUniform(15, 40), circleDegrees, 5), slipRoad];
    }
  }
}

/** Straight streets joined by corners, forks, bends and roundabouts, as one entry per metre. */
function createRoad(random: Random, lengthMetres: number): RoadMetre[] {
  const road: RoadMetre[] = [{ x: 0, y: 0, speedLimit: 2 }];
  let heading = random.getUniform(0, 2 * Math.PI);
  while (road.length <= lengthMetres) {
    const metres = Math.round(random.getUniform(120, 800));
    const street = { metres, turnRadians: 0, speedLimit: random.getUniform(5, 15) };
    for (const section of [street, ...createJunction(random)]) {
      for (let metre = 0; metre < section.metres; metre++) {
        const { x, y } = road.at(-1)!;
        const { speedLimit } = section;
        heading += section.turnRadians / section.metres;
        road.push({ x: x + Math.cos(heading), y: y + Math.sin(heading), speedLimit });
      }
    }
  }
  return addBrakingZones(road.slice(0, lengthMetres + 1));
}

function addBrakingZones(road: RoadMetre[]): RoadMetre[] {
  let speedLimit = 0;
  for (const metre of [...road].reverse()) {
    speedLimit = Math.min(metre.speedLimit, Math.sqrt(speedLimit ** 2 + 2 * ACCELERATION));
    metre.speedLimit = speedLimit;
  }
  return road;
}

/** The speed that the traffic allows in each second of a 20-minute jam. */
function createJamSpeeds(random: Random, kind: JamKind): number[] {
  const crawlSpeed = random.getUniform(0.3, 1.2);
  const cycleSeconds = random.getUniform(40, 120);
  return Array.from({ length: kind === 'none' ? 0 : JAM_SECONDS }, (_, second) => {
    if (kind === 'crawling') return crawlSpeed;
    return kind === 'stop_and_go' && second % cycleSeconds < 10 ? 2 : 0;
  });
}

export function simulateDrive(random: Random, km: number, jamKind: JamKind): Drive {
  const lengthMetres = Math.round(km * 1000);
  const road = createRoad(random, lengthMetres);
  const states: CarState[] = [road[0]!];
  let jamStartMetres = random.getUniform(0, 0.7) * lengthMetres;
  let trafficSpeeds: number[] = [];
  let speed = 0;
  let metres = 0;
  while (metres < lengthMetres) {
    if (metres >= jamStartMetres) {
      trafficSpeeds = createJamSpeeds(random, jamKind);
      jamStartMetres = Infinity;
    } else if (random.getUniform(0, METRES_PER_TRAFFIC_LIGHT) < speed) {
      trafficSpeeds.push(...Array(Math.round(random.getUniform(15, 90))).fill(0));
    }
    const { speedLimit } = road[Math.round(metres)]!;
    speed = Math.min(speed + ACCELERATION, speedLimit, trafficSpeeds.pop() ?? Infinity);
    metres = Math.min(lengthMetres, metres + speed);
    states.push(road[Math.round(metres)]!);
  }
  return { states, trueKm: lengthMetres / 1000 };
}

export function simulateParkedCar(minutes: number): Drive {
  return { states: Array(minutes * 60 + 1).fill({ x: 0, y: 0 }), trueKm: 0 };
}
