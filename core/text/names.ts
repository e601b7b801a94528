export const MAX_NAME_LENGTH = 30;

/** Trims, and turns each run of white space into one space. */
export function tidyName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The same for one name typed in another letter case or with stray spaces. */
export function nameKey(text: string): string {
  return tidyName(text).normalize('NFC').toLowerCase();
}

export function fitsName(text: string, limit = MAX_NAME_LENGTH): boolean {
  return text.length <= limit * 2 && Array.from(text).length <= limit;
}
