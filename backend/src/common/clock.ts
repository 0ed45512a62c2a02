/** The source of time for every deadline. Dev and test entries pass in a movable one. */
export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };
