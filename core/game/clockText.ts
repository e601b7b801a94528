const tenthsIn = (ms: number): number => Math.ceil(ms / 100);
const withTenths = (tenths: number): string => (tenths / 10).toFixed(1);
const pad = (value: number): string => String(value).padStart(2, '0');

/** The whole seconds that the game clock shows. */
export function shownSeconds(ms: number): number {
  return Math.floor(tenthsIn(ms) / 10);
}

export function minutesAndSeconds(seconds: number): string {
  return `${pad(Math.floor(seconds / 60))}:${pad(seconds % 60)}`;
}

export function gameClockText(ms: number): string {
  const seconds = shownSeconds(ms);
  return seconds >= 60 ? minutesAndSeconds(seconds) : withTenths(tenthsIn(ms));
}

export function shotClockText(ms: number): string {
  const tenths = tenthsIn(ms);
  return tenths >= 50 ? String(Math.ceil(ms / 1000)) : withTenths(tenths);
}

export function countdownText(ms: number): string {
  return minutesAndSeconds(Math.ceil(ms / 1000));
}

export type ClockTextError = 'notATime' | 'ambiguousTime';

const MINUTES_SECONDS = /^(\d{1,2})? ?[:;' ] ?([0-5]\d)(?:[.,](\d))?$/;
const SECONDS = /^(\d{0,4})(?:[.,](\d{1,2}))?$/;

/** Reads "4:12" or "5.8" as milliseconds. "4.12" and "412" could mean either. */
export function parseClock(typed: string): number | ClockTextError {
  const text = typed.trim();
  const long = MINUTES_SECONDS.exec(text);
  if (long) {
    const [, minutes = 0, seconds, tenths = 0] = long;
    return (Number(minutes) * 60 + Number(seconds)) * 1000 + +tenths * 100;
  }
  const short = SECONDS.exec(text);
  if (!short || text === '') {
    return 'notATime';
  }
  const [, seconds, tenths = ''] = short;
  return tenths.length > 1 || Number(seconds) >= 60
    ? 'ambiguousTime'
    : Number(seconds) * 1000 + Number(tenths) * 100;
}
