export const exportText = {
  export: 'Export PDF',
  working: 'Exporting…',
  share: 'Share result',
  copied: 'The result is copied. Paste it anywhere.',
  noSignature: 'No signature is saved. An unsigned report has a blank line.',
  drawSignature: 'Draw one in Settings',
  unsigned: 'Export unsigned',
  failed: (reason: string): string => `The export failed. ${reason}`,
  shareFailed: (reason: string): string => `Sharing failed. ${reason}`,
  tabBlocked:
    'The browser blocked the new tab. Allow pop-ups for this page, and try again.',
};
