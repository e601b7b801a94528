// Prints every question of both editions as one JSON array.
import fs from 'node:fs';
import {EDITIONS} from '../../core/rules/editions';
import {editionQuestions, readBank, wordingFile} from './files';

const bank = readBank();
const records = EDITIONS.flatMap(edition => {
  const file = wordingFile(edition);
  const wording = fs.existsSync(file)
    ? JSON.parse(fs.readFileSync(file, 'utf8'))
    : {};
  return editionQuestions(bank, edition, wording).map(question => ({
    ...question,
    // A question of both editions is two records.
    id: `${edition}-${question.id}`,
  }));
});
console.log(JSON.stringify(records, null, 2));
