import fs from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import type {Edition} from '../../core/rules/editions';
import {
  articleSchema,
  questionsOf,
  type Article,
  type Question,
  type Wording,
} from '../../core/study/article';

export const ASSETS = path.join(__dirname, '../../src/assets');
/** Articles by file name, without the ending, in the book's order. */
export type Bank = Record<string, Article>;

export function readBank(): Bank {
  const folder = path.join(ASSETS, 'questions');
  const names = fs.readdirSync(folder).filter(name => name.endsWith('.json'));
  return Object.fromEntries(
    names.sort().map(name => {
      try {
        const text = fs.readFileSync(path.join(folder, name), 'utf8');
        const article = articleSchema.parse(JSON.parse(text));
        return [path.basename(name, '.json'), article];
      } catch (error) {
        const why =
          error instanceof z.ZodError ? z.prettifyError(error) : error;
        throw new Error(`${name}: ${why}`);
      }
    }),
  );
}

export function wordingFile(edition: Edition): string {
  return path.join(ASSETS, 'wording', `${edition}.json`);
}

/** Empty unless a publisher has added the official wording. */
export function readWording(edition: Edition): Wording {
  const file = wordingFile(edition);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : {};
}

export function editionQuestions(
  bank: Bank,
  edition: Edition,
  wording?: Wording,
): Question[] {
  return Object.values(bank).flatMap(article =>
    questionsOf(article, edition, wording),
  );
}
