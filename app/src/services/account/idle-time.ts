import type { StaffUser } from '@care/contract';
import type { Clock } from '../device/ports';
import { DEFAULT_LOCK_MINUTES } from './account-record';

/** A phone corrects its own clock by less than this. */
const ROUTINE_CORRECTION = 30_000;

/** A moment by both clocks: the wall clock can be changed, and the uptime stands still while the phone sleeps. */
export interface Moment {
  wall: number;
  uptime: number;
}

/** The present, or an earlier time of the wall clock. */
export const momentOf = (clock: Clock, wall = clock.now()): Moment => ({
  wall,
  uptime: clock.uptime() - Math.max(0, clock.now() - wall),
});

/** Infinity if the wall clock has gone back since. */
export function timeSince(clock: Clock, { wall, uptime }: Moment): number {
  const byWall = clock.now() - wall;
  const byUptime = clock.uptime() - uptime;
  return byWall < byUptime - ROUTINE_CORRECTION
    ? Infinity
    : Math.max(byWall, byUptime);
}

/** In milliseconds. The shortest of the user's settings counts. */
export function lockTimeOf({ memberships }: StaffUser): number {
  const shortest = Math.min(...memberships.map(m => m.lockAfterMinutes));
  return (Number.isFinite(shortest) ? shortest : DEFAULT_LOCK_MINUTES) * 60_000;
}
