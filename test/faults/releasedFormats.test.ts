import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { pick } from 'es-toolkit';

import type { Database } from '@/database/Database';
import { MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { sql } from '@/database/sql';
import { hideAllAssets } from '@/database/sync/accessibilityRepository';
import type { SqlConnection } from '@/platform/SqlConnection';

import { version } from '../../package.json';
import { createTestServices } from '../createTestServices';
import { getIndexedIds } from '../indexQueries';
import { openNodeConnection } from '../openNodeConnection';
import { readRows, readSchema, readTableColumns, readUserVersion } from './dumpDatabase';
import { findDriftedTables } from './findDriftedTables';
import { analyzeLibrary, launchRuntime } from './launchRuntime';

const FIXTURE_DIRECTORY = join(__dirname, 'fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY);

async function loadFixture(fixtureName: string): Promise<SqlConnection> {
  const connection = openNodeConnection();
  await connection.execAsync(readFileSync(join(FIXTURE_DIRECTORY, fixtureName), 'utf8'));
  return connection;
}

/** Each definition by name, without comments or layout. */
async function readDefinitions(connection: SqlConnection): Promise<Record<string, string>> {
  const schema = await readSchema(connection);
  return Object.fromEntries(
    schema.map((entry) => [entry.name, entry.sql.replace(/(--.*|\s)+/g, ' ')]),
  );
}

it('has a fixture for the current app version', () => {
  expect(FIXTURE_NAMES).toContain(`${version}.sql`);
});

describe.each(FIXTURE_NAMES)('the released database %s', (fixtureName) => {
  it('has the schema that its migrations still produce', async () => {
    const released = await loadFixture(fixtureName);
    const rebuilt = openNodeConnection();

    await openDatabase(rebuilt, MIGRATIONS.slice(0, await readUserVersion(released)));

    expect(await readDefinitions(rebuilt)).toEqual(await readDefinitions(released));
  });

  it('keeps every value through the current migrations', async () => {
    const connection = await loadFixture(fixtureName);
    const releasedColumns = await readTableColumns(connection);
    const releasedRows = await readRows(connection, releasedColumns);

    const database = await openDatabase(connection);

    expect(await readRows(connection, releasedColumns)).toEqual(releasedRows);
    expect(await readUserVersion(connection)).toBe(MIGRATIONS.length);
    expect(await database.getAll(sql`PRAGMA foreign_key_check`)).toEqual([]);
    expect(await findDriftedTables(database)).toEqual([]);
  });

  it('shows the user’s decisions after the current workflows have run', async () => {
    const connection = await loadFixture(fixtureName);
    const services = { ...createTestServices(), openDatabase: async () => connection };
    const runtime = await launchRuntime(services);

    await analyzeLibrary(runtime);

    expect(await getIndexedIds(runtime, { isPending: true })).toEqual(['burst-3']);
    expect(await getIndexedIds(runtime, { isReviewed: true })).toEqual(['burst-1', 'video']);
  });
});

// The current fixture has a row in every table, so a derived table that is not cleared shows as drift.
describe('hiding every asset of the current fixture', () => {
  async function hideFixtureAssets(connection: SqlConnection): Promise<Database> {
    const database = await openDatabase(connection);
    await database.runTransaction(hideAllAssets);
    return database;
  }

  it('clears every derived table', async () => {
    const database = await hideFixtureAssets(await loadFixture(`${version}.sql`));

    expect(await findDriftedTables(database)).toEqual([]);
  });

  it('leaves the schema as it was', async () => {
    const connection = await loadFixture(`${version}.sql`);
    const definitions = await readDefinitions(connection);

    await hideFixtureAssets(connection);

    expect(await readDefinitions(connection)).toEqual(definitions);
  });

  it('keeps decisions, analyses and album members', async () => {
    const connection = await loadFixture(`${version}.sql`);
    const keptColumns = pick(await readTableColumns(connection), [
      'pending_items',
      'photo_decisions',
      'asset_analyses',
      'album_assets',
    ]);
    const keptRows = await readRows(connection, keptColumns);

    await hideFixtureAssets(connection);

    expect(await readRows(connection, keptColumns)).toEqual(keptRows);
  });
});
