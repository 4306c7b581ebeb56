import { userInfo } from 'node:os';

import pg from 'pg';
import { createClient } from 'redis';

import { SetupError } from './setupError';

const CONNECT_TIMEOUT_MS = 5_000;
const MISSING_DATABASE_CODE = '3D000';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost/lintel';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost/0';

export function getDatabaseName(databaseUrl: string): string {
  if (!URL.canParse(databaseUrl) || new URL(databaseUrl).pathname.length < 2) {
    throw new SetupError('Set DATABASE_URL to a URL such as postgres://localhost/lintel.');
  }
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another PostgreSQL database, or Redis index, on the same server. */
export function replaceDatabase(serverUrl: string, database: string): string {
  const url = new URL(serverUrl);
  url.pathname = `/${database}`;
  return url.href;
}

export async function executeSql<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const url = new URL(databaseUrl);
  // libpq defaults to the OS account, whereas node-postgres needs USER to be set.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

function describeError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || (code ?? 'connection failed');
}

function createPostgresError(databaseUrl: string, error: unknown): SetupError {
  return new SetupError(
    `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${describeError(error)}). Start it, or set DATABASE_URL to a server and role that can create databases.`,
  );
}

async function executeDatabaseCommand(databaseUrl: string, statement: string): Promise<void> {
  try {
    await executeSql(replaceDatabase(databaseUrl, 'postgres'), statement);
  } catch (error) {
    throw createPostgresError(databaseUrl, error);
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== MISSING_DATABASE_CODE) {
      throw createPostgresError(databaseUrl, error);
    }
    await executeDatabaseCommand(databaseUrl, `CREATE DATABASE ${identifier}`);
  }
}

export async function recreateDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeDatabaseCommand(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} (FORCE)`);
  await createDatabaseIfMissing(databaseUrl);
}

export async function assertRedisReachable(redisUrl: string): Promise<void> {
  try {
    const client = createClient({
      url: redisUrl,
      socket: { reconnectStrategy: false, connectTimeout: CONNECT_TIMEOUT_MS },
    });
    await client.connect();
    await client.ping().finally(() => client.disconnect());
  } catch (error) {
    throw new SetupError(
      `Cannot use Redis (${describeError(error)}). Start it, or set REDIS_URL to a running server.`,
    );
  }
}
