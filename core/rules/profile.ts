import * as z from 'zod';
import {fitsName} from '../text/names';
import {EDITIONS} from './editions';

export interface RuleRange {
  min: number;
  max: number;
  whole: boolean;
}

/** Each numeric rule, declared once for the editor and for validation. */
export const RULE_RANGES = {
  periods: {min: 1, max: 8, whole: true},
  periodMinutes: {min: 1, max: 20, whole: false},
  overtimeMinutes: {min: 1, max: 20, whole: false},
  playerFoulLimit: {min: 2, max: 10, whole: true},
  teamBonusThreshold: {min: 1, max: 10, whole: true},
  shotClockFull: {min: 0, max: 35, whole: true},
  shotClockShort: {min: 0, max: 35, whole: true},
  timeoutsFirstHalf: {min: 0, max: 9, whole: true},
  timeoutsSecondHalf: {min: 0, max: 9, whole: true},
  timeoutsOvertime: {min: 0, max: 9, whole: true},
} as const satisfies Record<string, RuleRange>;

export type RuleName = keyof typeof RULE_RANGES;
export const RULE_NAMES = Object.keys(RULE_RANGES) as RuleName[];

function inRange({min, max, whole}: RuleRange): z.ZodNumber {
  return (whole ? z.number().int() : z.number()).min(min).max(max);
}

const rules = Object.fromEntries(
  RULE_NAMES.map(name => [name, inRange(RULE_RANGES[name])]),
) as Record<RuleName, z.ZodNumber>;

export const profileSchema = z
  .object({
    id: z.string().min(1).max(64),
    name: z
      .string()
      .min(1)
      .refine(name => fitsName(name)),
    preset: z.boolean(),
    edition: z.enum(EDITIONS),
    ...rules,
  })
  .refine(profile => profile.shotClockShort <= profile.shotClockFull, {
    path: ['shotClockShort'],
    error: 'shortAboveFull',
  });

export type RuleProfile = z.infer<typeof profileSchema>;
