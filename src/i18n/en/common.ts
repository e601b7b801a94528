export const commonText = {
  appName: 'Basketball Referee',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  save: 'Save',
  delete: 'Delete',
  ok: 'OK',
  loading: 'Loading…',
  teams: {home: 'Home', away: 'Away'},
  discard: {
    title: 'Discard what you typed?',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'This screen ran into a problem',
    body: 'Your games are stored, and a running clock keeps its time.',
    retry: 'Try again',
  },
};
