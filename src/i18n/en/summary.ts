import type {Walkover} from 'core/game/model';

export const summaryText = {
  title: 'Summary',
  missing: 'This game could not be opened.',
  byPeriod: 'Points',
  teamFouls: 'Team fouls',
  player: 'Player',
  points: 'Pts',
  fouls: 'Fouls',
  noPlayer: 'No player',
  bench: 'Bench',
  outMark: (out: boolean, disqualified: boolean): string =>
    disqualified ? 'OUT, disq.' : out ? 'OUT' : '',
  coachOut: 'COACH OUT',
  editPlayer: 'Edits the player’s number and name',
  timeouts: (stamps: string[], carried: number): string =>
    `Time-outs: ${
      [...(carried ? [`${carried} before the takeover`] : []), ...stamps].join(
        ', ',
      ) || 'none'
    }`,
  walkover: (team: string, kind: Walkover['kind']): string =>
    `${team} lost by ${kind}.`,
  incidents: 'Incidents',
  noIncidents: 'None recorded.',
  addIncident: 'Add incident',
  details: {
    title: 'Report details',
    none: 'Add the competition, the venue and your name, and they print on the report.',
    edit: 'Edit details',
  },
  log: 'Log and corrections',
  rename: 'Rename teams',
  reopen: 'Reopen game',
  otherGameLive: 'Finish the live game first.',
};
