import {findMarks} from './marks';

const PAGE_FURNITURE =
  /^.*\bPage \d+ of \d+\b.*$|^\s*RULE [A-Z]+ [-–—] .*$|^\s*Diagram \d+ +[A-Z].*$/gm;
const BACK_MATTER = /\b(END (of|OF) RULES|INDEX TO THE RULES)[^]*/;

/** Joins "assis-tant" but not "throw-in", by how the book spells it elsewhere. */
function mendHyphens(book: string): string {
  const closed = book.replace(/(\p{L})-[ \t]*\n\s*(?=\p{Ll})/gu, '$1-');
  const uses = new Map<string, number>();
  for (const word of closed.toLowerCase().match(/\p{L}+(-\p{L}+)*/gu) ?? []) {
    uses.set(word, (uses.get(word) ?? 0) + 1);
  }
  const count = (word: string): number => uses.get(word.toLowerCase()) ?? 0;
  return closed.replace(
    /(\p{L}+)-(?=(\p{Ll}+))/gu,
    (kept, head: string, tail: string) => {
      const hyphenated = count(`${head}-${tail}`);
      const isRare = hyphenated === 1 && count(head) + count(tail) === 0;
      return isRare || count(head + tail) >= Math.max(1, hyphenated)
        ? head
        : kept;
    },
  );
}

/** The text of every article heading and clause, by number. */
export function splitBook(source: string): Record<string, string> {
  const book = mendHyphens(
    source.replace(/\r\n?|\f|#+ /g, '\n').replace(PAGE_FURNITURE, ''),
  );
  const marks = findMarks(book);
  return Object.fromEntries(
    marks.map(({number, end}, at) => [
      number,
      book
        .slice(end, marks[at + 1]?.start)
        .replace(BACK_MATTER, '')
        .replace(/\s+/g, ' ')
        .replace(/ ?([•▬]) ?/g, '\n$1 ')
        .trim(),
    ]),
  );
}

/** A clause that is only a title, or ends on a colon, runs on into its parts. */
export function withSubClauses(
  clauses: Record<string, string>,
): Record<string, string> {
  const entries = Object.entries(clauses);
  return Object.fromEntries(
    entries.map(([number, text]) => {
      const runsOn = number.includes('.') && /^[^.]*$|:$/.test(text);
      const parts = entries
        .filter(([other]) => runsOn && other.startsWith(`${number}.`))
        .map(part => part.join(' '));
      return [number, [text, ...parts].join('\n')];
    }),
  );
}
