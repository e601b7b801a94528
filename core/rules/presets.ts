import {LATEST_EDITION} from './editions';
import type {RuleProfile} from './profile';

export const FEDERATION: RuleProfile = {
  id: 'federation',
  name: 'Federation',
  preset: true,
  edition: LATEST_EDITION,
  periods: 4,
  periodMinutes: 10,
  overtimeMinutes: 5,
  playerFoulLimit: 5,
  teamBonusThreshold: 4,
  shotClockFull: 24,
  shotClockShort: 14,
  timeoutsFirstHalf: 2,
  timeoutsSecondHalf: 3,
  timeoutsOvertime: 1,
};

export function withoutShotClock(profile: RuleProfile): RuleProfile {
  return {...profile, shotClockFull: 0, shotClockShort: 0};
}

export const PRESETS: readonly RuleProfile[] = [
  FEDERATION,
  {...FEDERATION, id: 'youth', name: 'Youth', periodMinutes: 8},
  {...FEDERATION, id: 'youth-4x6', name: 'Youth 4×6', periodMinutes: 6},
  {
    ...FEDERATION,
    id: 'youth-6x8',
    name: 'Youth 6×8',
    periods: 6,
    periodMinutes: 8,
  },
  withoutShotClock({...FEDERATION, id: 'minibasket', name: 'Minibasket'}),
];
