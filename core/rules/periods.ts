import type {RuleProfile} from './profile';

export const MINUTE = 60_000;

export function periodLengthMs(profile: RuleProfile, period: number): number {
  const minutes =
    period > profile.periods ? profile.overtimeMinutes : profile.periodMinutes;
  return Math.round(minutes * MINUTE);
}

/** With an odd number of periods, the first half is the longer. */
export function lastPeriodOfFirstHalf(profile: RuleProfile): number {
  return Math.ceil(profile.periods / 2);
}

/** Q2 and OT1; P2 where the periods are not quarters. */
export function periodLabel(profile: RuleProfile, period: number): string {
  if (period > profile.periods) {
    return `OT${period - profile.periods}`;
  }
  return `${profile.periods === 4 ? 'Q' : 'P'}${period}`;
}

export interface TimeoutAllowance {
  firstPeriod: number;
  lastPeriod: number;
  count: number;
}

/** The half or overtime that a period draws its time-outs from. */
export function timeoutAllowance(
  profile: RuleProfile,
  period: number,
): TimeoutAllowance {
  const half = lastPeriodOfFirstHalf(profile);
  if (period <= half) {
    return {firstPeriod: 1, lastPeriod: half, count: profile.timeoutsFirstHalf};
  }
  if (period <= profile.periods) {
    return {
      firstPeriod: half + 1,
      lastPeriod: profile.periods,
      count: profile.timeoutsSecondHalf,
    };
  }
  return {
    firstPeriod: period,
    lastPeriod: period,
    count: profile.timeoutsOvertime,
  };
}
