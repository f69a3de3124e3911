export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** The moment `ms` from now; negative for the past. */
export function fromNow(clock: Clock, ms: number): Date {
  return new Date(clock.now().getTime() + ms);
}

export function secondsUntil(clock: Clock, moment: Date): number {
  return Math.max(1, Math.ceil((moment.getTime() - clock.now().getTime()) / 1000));
}
