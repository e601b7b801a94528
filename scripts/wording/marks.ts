// Finds where a rule book's articles and clauses begin.

export interface Mark {
  /** `18`, `18.2.5`, `B` or `B.8.3`. */
  number: string;
  /** Offsets of the number, and of the text after it. */
  start: number;
  end: number;
}

const HEADING =
  /^[ \t]*(?:Art(?:icle|\.)\s*(\d{1,2})|(?:Appendix|APPENDIX) ([A-F])|([A-F])(?= [-–—] [A-Z]{3}))[ \t.:–—-]+(?=[\p{Lu}\d])/gmu;
// A measure ("2.45 m") or a cross-reference ("36.2.3 or") can begin a line
// too, but no capital follows it. Extraction may break "B.8.6" after the letter.
const CLAUSE =
  /(?:^[ \t]*|(?<=[.:]\s+)(?=[A-F]\.\s*\d))((?:[A-F]\.\s*|\d{1,2}\.)\d{1,2}(?:\.\d{1,2})*)\.?\s+(?=[\p{Lu}\d'‘“"•])/gmu;
const REFERS_ON = /\b(Art\.?|Articles?|Appendix|and|or|of|in|to)\s*$/;

function rank({number}: Mark): number {
  return number
    .split('.')
    .reduce((sum, part, depth) => sum + parseInt(part, 36) / 1296 ** depth, 0);
}

/**
 * The longest run of marks that keeps the book's order. That leaves out the
 * table of contents, the index and the remaining cross-references. Of two
 * equal marks, the later heading and the earlier clause are the real ones.
 */
function inBookOrder(marks: Mark[]): Mark[] {
  interface Run {
    mark: Mark;
    rank: number;
    length: number;
    before?: Run;
  }
  const runs: Run[] = [];
  const longest = (below: number): Run | undefined =>
    runs.reduce<Run | undefined>((best, run) => {
      const gain = run.length - (best?.length ?? 0);
      const wins = gain > 0 || (gain === 0 && !run.mark.number.includes('.'));
      return run.rank < below && wins ? run : best;
    }, undefined);
  for (const mark of marks) {
    const before = longest(rank(mark));
    const length = (before?.length ?? 0) + 1;
    runs.push({mark, rank: rank(mark), length, before});
  }
  const ordered: Mark[] = [];
  for (let run = longest(Infinity); run; run = run.before) {
    ordered.unshift(run.mark);
  }
  return ordered;
}

export function findMarks(book: string): Mark[] {
  const marks = [...book.matchAll(HEADING), ...book.matchAll(CLAUSE)]
    .map(match => ({
      number: match.slice(1).join('').replace(/\s/g, ''),
      start: match.index,
      end: match.index + match[0].length,
    }))
    .filter(
      ({start}) => !REFERS_ON.test(book.slice(Math.max(0, start - 16), start)),
    )
    .sort((a, b) => a.start - b.start);
  // Apart, since files joined in name order put the appendices first.
  return [/^\d/, /^[A-F]/]
    .flatMap(part => inBookOrder(marks.filter(({number}) => part.test(number))))
    .sort((a, b) => a.start - b.start);
}
