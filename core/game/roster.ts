import {fitsName, tidyName} from '../text/names';
import {MAX_PLAYERS, MAX_ROSTER_TEXT} from './limits';
import {SHIRT_NUMBER, type Player} from './model';

export type RosterLine = Pick<Player, 'number' | 'name'>;

export interface RosterError {
  kind:
    | 'badNumber'
    | 'duplicateNumber'
    | 'noNumber'
    | 'ambiguousLine'
    | 'nameTooLong'
    | 'tooManyPlayers'
    | 'textTooLong';
  /** The number, name or line at fault. */
  subject: string;
}

export interface ParsedRoster {
  players: RosterLine[];
  /** Lines that were taken for a title or a total. */
  headings: string[];
  error: RosterError | null;
}

/** "#7", "07" and a spreadsheet's "7.0" are all 7, while 00 stays apart from 0. */
export function parseShirtNumber(typed: string): string | null {
  const number = typed
    .trim()
    .replace(/^#\s*|\.0+$/g, '')
    .replace(/^0(?=[1-9]$)/, '');
  return SHIRT_NUMBER.test(number) ? number : null;
}

const isNumeric = (token: string): boolean => /^-?\d/.test(token);

/** A line as numbers and the names between them. */
function partsOf(line: string): string[] {
  const tokens = line
    .replace(/[\u200B\u200E\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/(^|[\s,;"])(?:['’•*]|="+)(?=\d)/g, '$1')
    .replace(/(^|\s)(no|nr|n[º°])\.?\s*(?=\d)/gi, ' ')
    .replace(/(\d)[.:)\]–—-](?!\d)/g, '$1 ')
    .replace(/[([](\d+)/g, ' $1')
    .split(/[\s,;|#"“”]+/)
    .filter(token => !/^[.:*•–—/-]*$/.test(token));
  const parts: string[] = [];
  for (const token of tokens) {
    const last = parts.at(-1);
    if (last !== undefined && !isNumeric(last) && !isNumeric(token)) {
      parts[parts.length - 1] = `${last} ${token}`;
    } else {
      parts.push(token);
    }
  }
  return parts;
}

const COUNT = /^(\d+ players|(total|players|total players):? \d+)$/i;
const TITLE =
  /^(\D* )?(u|under|team|game|match|round|week|group|division|grade|year|season|roster|squad):? \d+$/i;

/** "12 players", "Total: 12". */
const isCount = (parts: string[]): boolean => COUNT.test(parts.join(' '));

/** "(C)" or "PG", which follow a player's number and not a title's. */
const PLAYER_MARK = /^(\(.*\)|\S{1,2}|capt.*)$/i;

/** "No. Name", "Harbour 2026/27", "Under 14 girls", "Team 2". */
function isHeading(parts: string[]): boolean {
  const numbers = parts.filter(isNumeric);
  const inMidSentence =
    parts.length === 3 &&
    numbers.length === 1 &&
    isNumeric(parts[1] ?? '') &&
    !PLAYER_MARK.test(parts[2] ?? '');
  return (
    inMidSentence ||
    isCount(parts) ||
    TITLE.test(parts.join(' ')) ||
    numbers.every(number => /\d{4}|\//.test(number))
  );
}

function playersIn(parts: string[]): RosterLine[] | RosterError['kind'] {
  const numbers = parts.filter(isNumeric);
  const names = parts.filter(part => !isNumeric(part));
  if (numbers.length === 0) {
    return 'noNumber';
  }
  const alternates = parts.every(
    (part, at) =>
      at === 0 || isNumeric(part) !== isNumeric(parts[at - 1] ?? ''),
  );
  if (names.length > 0 && (!alternates || names.length !== numbers.length)) {
    return 'ambiguousLine';
  }
  return numbers.map((number, at) => ({number, name: names[at] ?? null}));
}

function add(players: RosterLine[], typed: RosterLine): RosterError | null {
  const number = parseShirtNumber(typed.number);
  if (number === null) {
    return {kind: 'badNumber', subject: typed.number};
  }
  if (players.some(player => player.number === number)) {
    return {kind: 'duplicateNumber', subject: number};
  }
  if (typed.name !== null && !fitsName(typed.name)) {
    return {kind: 'nameTooLong', subject: typed.name};
  }
  if (players.length === MAX_PLAYERS) {
    return {kind: 'tooManyPlayers', subject: number};
  }
  players.push({number, name: typed.name});
  return null;
}

const lineOf = ({number, name}: RosterLine): string =>
  `${number} ${name ?? ''}`.trim();

/**
 * Reads a roster as people type or paste it. A line that still reads as one of
 * the `known` players is that player, even with digits or commas in the name.
 */
export function parseRoster(
  text: string,
  known: RosterLine[] = [],
): ParsedRoster {
  const players: RosterLine[] = [];
  if (text.length > MAX_ROSTER_TEXT) {
    return {players, headings: [], error: {kind: 'textTooLong', subject: ''}};
  }
  const lines = text
    .split(/[\r\n\u2028]+/)
    .map(tidyName)
    .map(line => ({
      line,
      parts: partsOf(line),
      player: known.find(player => lineOf(player) === line),
    }))
    .filter(({parts}) => parts.length > 0);
  const first = Math.max(
    0,
    lines.findIndex(({parts, player}) => player || !isHeading(parts)),
  );
  const headings = lines.slice(0, first).map(({line}) => line);
  for (const {line, parts, player: listed} of lines.slice(first)) {
    if (!listed && isCount(parts)) {
      headings.push(line);
      continue;
    }
    const found = listed ? [listed] : playersIn(parts);
    if (typeof found === 'string') {
      return {players, headings, error: {kind: found, subject: line}};
    }
    for (const player of found) {
      const error = add(players, player);
      if (error) {
        return {players, headings, error};
      }
    }
  }
  return {players, headings, error: null};
}

export function rosterText(players: RosterLine[]): string {
  return players.some(({name}) => name)
    ? players.map(lineOf).join('\n')
    : players.map(({number}) => number).join(' ');
}
