// Inspects what the API server, which runs on this machine, has stored.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getTestDatabaseUrl } from './environment';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]);

/** Prints the tables that have a row whose text matches the regular expression in argv[2]. */
const TABLE_SEARCH_SCRIPT = `
import sys, psycopg
from psycopg import sql
connection = psycopg.connect(sys.argv[1])
for (table,) in connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"):
    query = sql.SQL("SELECT 1 FROM {} AS r WHERE r::text ~ %s").format(sql.Identifier(table))
    if connection.execute(query, [sys.argv[2]]).fetchone():
        print(table)
`;

/** Returns the tables that contain a JPEG, as bytes or as Base64. */
export function listTablesWithJpeg(): string[] {
  const pattern = `${JPEG_SIGNATURE.toString('hex')}|${JPEG_SIGNATURE.toString('base64')}`;
  const output = execFileSync(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-c', TABLE_SEARCH_SCRIPT, getTestDatabaseUrl(), pattern],
    { encoding: 'utf8' },
  );
  return output.split('\n').filter(Boolean);
}

async function listFilePaths(directory: string, isRecursive: boolean): Promise<string[]> {
  const filePaths: string[] = [];
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    const entryPath = path.join(directory, entry.name);
    if (entry.isFile()) {
      filePaths.push(entryPath);
    } else if (isRecursive && entry.isDirectory() && entry.name !== '.venv') {
      filePaths.push(...(await listFilePaths(entryPath, true)));
    }
  }
  return filePaths;
}

async function isJpegWrittenSince(filePath: string, sinceMs: number): Promise<boolean> {
  const { mtimeMs } = await stat(filePath);
  return mtimeMs >= sinceMs && (await readFile(filePath)).includes(JPEG_SIGNATURE);
}

/** Returns the JPEGs written since `sinceMs` to the server's directory or the temporary one. */
export async function listNewJpegFiles(sinceMs: number): Promise<string[]> {
  const filePaths = [
    ...(await listFilePaths(SERVER_DIRECTORY, true)),
    ...(await listFilePaths(tmpdir(), false)),
  ];
  // Another program's temporary file may be unreadable, or deleted meanwhile.
  const matches = await Promise.all(
    filePaths.map((filePath) => isJpegWrittenSince(filePath, sinceMs).catch(() => false)),
  );
  return filePaths.filter((_, index) => matches[index]);
}
