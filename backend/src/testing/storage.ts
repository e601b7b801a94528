import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export type DatabaseKind = 'SQLite' | 'PostgreSQL';

/** An empty database, as the settings that lead to it. */
export interface Storage {
  env: Record<string, string>;
  remove(): Promise<void>;
}

/** A PostgreSQL on which databases may be created and dropped. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

export async function query(url: string, text: string): Promise<any[]> {
  // Not imported, so that the app's type check needs none of the server's packages.
  const client = new (require('pg').Client)(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

export async function createStorage(
  kind: DatabaseKind,
  postgres = POSTGRES!,
): Promise<Storage> {
  if (kind === 'SQLite') {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'referee-sync-'));
    return {
      env: {DATA_DIR: folder},
      remove: () => fs.promises.rm(folder, {recursive: true}),
    };
  }
  const name = `sync_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(postgres);
  url.pathname = name;
  await query(postgres, `create database ${name}`);
  return {
    env: {DATABASE_URL: url.href},
    async remove() {
      await query(postgres, `drop database ${name} with (force)`);
    },
  };
}
