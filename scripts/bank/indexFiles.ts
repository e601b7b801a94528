import {EDITIONS} from '../../core/rules/editions';
import {chaptersOf} from '../../core/study/catalogue';
import type {Bank} from './files';

/** The generated files of src/assets/bank, by name. */
export function indexFiles(bank: Bank): Record<string, string> {
  const catalogues = EDITIONS.map(edition => {
    const rows = chaptersOf(bank, edition).map(row => JSON.stringify(row));
    return [`${edition}.json`, `[\n${rows.join(',\n')}\n]\n`];
  });
  // Metro bundles only the imports that are spelt out.
  const loaders = Object.keys(bank).map(
    file => `  '${file}': () => import('../questions/${file}.json'),\n`,
  );
  return {
    ...Object.fromEntries(catalogues),
    'articles.ts':
      '// Written by `npm run bank:index`.\n' +
      '// prettier-ignore\n' +
      'export const articleFiles: Record<string, () => Promise<{default: unknown}>> = {\n' +
      `${loaders.join('')}};\n`,
  };
}
