import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {Client} from 'pg';

export type DatabaseKind = 'SQLite' | 'PostgreSQL';

/** An empty database, as the settings that lead to it. */
export interface Storage {
  env: Record<string, string>;
  remove(): Promise<void>;
}

/** A PostgreSQL on which databases may be created and dropped. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

export async function query(url: string, text: string): Promise<any[]> {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

export async function createStorage(kind: DatabaseKind): Promise<Storage> {
  if (kind === 'SQLite') {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'referee-sync-'));
    return {
      env: {DATA_DIR: folder},
      remove: () => fs.promises.rm(folder, {recursive: true}),
    };
  }
  const name = `sync_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(POSTGRES!);
  url.pathname = name;
  await query(POSTGRES!, `create database ${name}`);
  return {
    env: {DATABASE_URL: url.href},
    async remove() {
      await query(POSTGRES!, `drop database ${name} with (force)`);
    },
  };
}
