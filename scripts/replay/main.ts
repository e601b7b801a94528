// Prints the box score of each recorded game named: npm run -s replay -- FILE...
import fs from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import {feedSchema} from './feed';
import {boxScore, replay} from './replay';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Name the games to play: npm run -s replay -- FILE...');
  process.exitCode = 2;
}

for (const file of files) {
  try {
    const bytes = fs.readFileSync(
      path.resolve(process.env.INIT_CWD ?? '', file),
    );
    const feed = feedSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
    console.log(JSON.stringify(boxScore(feed.id, replay(feed))));
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    console.error(`${file}: ${reason}`);
    process.exitCode = 1;
  }
}
