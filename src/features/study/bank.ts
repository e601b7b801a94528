import type {Edition} from 'core/rules/editions';
import {articleSchema, questionsOf, type Question} from 'core/study/article';
import type {Chapter} from 'core/study/catalogue';
import {lazy, type Lazy} from './lazy';

export interface Bank {
  chapters: Record<Edition, Chapter[]>;
  /** An article's questions. There are none in a file that the bank has dropped. */
  article(edition: Edition, file: string | undefined): Lazy<Question[]>;
}

/** Opening the bank reads its index alone. */
export const bundledBank = lazy<Bank>(async () => {
  const {chapters, articleFiles, wordings} = await import('assets/bank');
  const articles: Record<string, Lazy<Question[]>> = {};

  async function read(edition: Edition, file = ''): Promise<Question[]> {
    const [json, wording] = await Promise.all([
      articleFiles[file]?.(),
      wordings[edition](),
    ]);
    return json
      ? questionsOf(articleSchema.parse(json.default), edition, wording.default)
      : [];
  }

  return {
    chapters,
    article: (edition, file) =>
      (articles[`${edition}/${file}`] ??= lazy(() => read(edition, file))),
  };
});

/** Reads an edition between frames, an article at a time, so that no question waits for its file. */
export async function readAhead(
  bank: Bank,
  edition: Edition,
  defer: (task: () => void) => void,
): Promise<void> {
  for (const {file} of bank.chapters[edition]) {
    await new Promise<void>(defer);
    await bank.article(edition, file).load();
  }
}
