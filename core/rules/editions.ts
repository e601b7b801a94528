export const EDITIONS = ['2024', '2026'] as const;
export type Edition = (typeof EDITIONS)[number];
export const LATEST_EDITION: Edition = '2026';

export const FOUL_KINDS = [
  'P',
  'T',
  'U',
  'T1',
  'T2',
  'DI',
  'FL',
  'D',
  'C',
  'B',
  'BD',
] as const;
export type FoulKind = (typeof FOUL_KINDS)[number];

/** Fouls with no player. D is the coach's own; BD is another bench member's. */
export const BENCH_FOULS: readonly FoulKind[] = ['C', 'B', 'D', 'BD'];

export interface ReportMark {
  letters: string;
  circled: boolean;
}

interface EditionRules {
  playerFouls: readonly FoulKind[];
  /** Any two of these disqualify a player. */
  accumulating: readonly FoulKind[];
  /** Scoresheet marks that are not simply the kind's own letters. */
  marks: Partial<Record<FoulKind, ReportMark>>;
}

const plain = (letters: string): ReportMark => ({letters, circled: false});
const circled = (letters: string): ReportMark => ({letters, circled: true});

export const EDITION_RULES: Record<Edition, EditionRules> = {
  '2024': {
    playerFouls: ['P', 'T', 'U', 'D'],
    accumulating: ['T', 'U'],
    marks: {BD: plain('B')},
  },
  '2026': {
    playerFouls: ['P', 'T1', 'T2', 'DI', 'FL', 'D'],
    accumulating: ['T1', 'FL'],
    marks: {
      T1: circled('T'),
      T2: plain('T'),
      FL: circled('FL'),
      C: circled('C'),
      B: circled('B'),
      BD: circled('BD'),
    },
  },
};

export function reportMark(edition: Edition, kind: FoulKind): ReportMark {
  return EDITION_RULES[edition].marks[kind] ?? plain(kind);
}

export function foulKindsFor(
  edition: Edition,
  playerId: string | null,
): readonly FoulKind[] {
  return playerId === null ? BENCH_FOULS : EDITION_RULES[edition].playerFouls;
}
