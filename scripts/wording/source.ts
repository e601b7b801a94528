import fs from 'node:fs';
import path from 'node:path';
import {extractText} from 'unpdf';

/** The text of a PDF, of a text file, or of a folder of them. */
export async function readSource(source: string): Promise<string> {
  if (fs.statSync(source).isDirectory()) {
    const names = fs
      .readdirSync(source)
      .filter(name => /\.(pdf|txt|md)$/i.test(name));
    const parts = names
      .sort((a, b) => a.localeCompare(b, 'en', {numeric: true}))
      .map(name => readSource(path.join(source, name)));
    return (await Promise.all(parts)).join('\n');
  }
  const bytes = fs.readFileSync(source);
  if (bytes.subarray(0, 5).toString() !== '%PDF-') {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  }
  const {text: pages} = await extractText(new Uint8Array(bytes));
  return pages.join('\n');
}
