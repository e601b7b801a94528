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
  /** Lines above the players that were taken for a title. */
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
    .replace(/(^|\s)(no|nr|n[º°])\.?\s*(?=\d)/gi, ' ')
    .replace(/(\d)[.:)\]–-](?!\d)/g, '$1 ')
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

/** "No. Name", "Harbour 2026/27", "Under 14 girls". */
function isHeading(parts: string[]): boolean {
  const numbers = parts.filter(isNumeric);
  const inMidSentence =
    parts.length === 3 && numbers.length === 1 && isNumeric(parts[1] ?? '');
  return inMidSentence || numbers.every(number => /\d{4}|\//.test(number));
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

/** Reads a roster as people type or paste it. */
export function parseRoster(text: string): ParsedRoster {
  const players: RosterLine[] = [];
  if (text.length > MAX_ROSTER_TEXT) {
    return {players, headings: [], error: {kind: 'textTooLong', subject: ''}};
  }
  const lines = text
    .split(/[\r\n\u2028]+/)
    .map(line => ({line: tidyName(line), parts: partsOf(line)}))
    .filter(({parts}) => parts.length > 0);
  const first = Math.max(
    0,
    lines.findIndex(({parts}) => !isHeading(parts)),
  );
  const headings = lines.slice(0, first).map(({line}) => line);
  for (const {line, parts} of lines.slice(first)) {
    const found = playersIn(parts);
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
    ? players
        .map(({number, name}) => `${number} ${name ?? ''}`.trim())
        .join('\n')
    : players.map(({number}) => number).join(' ');
}
