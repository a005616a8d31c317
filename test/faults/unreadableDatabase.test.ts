import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { classifyFailure } from '@/database/classifyFailure';
import { sql } from '@/database/sql';
import type { Services } from '@/platform/Services';
import { queueAssets } from '@/services/assetDecisions';
import { deletePendingAssets } from '@/services/deletion/assetDeletion';

import { createTestServices } from '../createTestServices';
import { buildHourlyAssets, getIndexedIds } from '../indexQueries';
import { openNodeConnection } from '../openNodeConnection';
import { syncLibrary } from '../syncLibrary';
import { launchRuntime } from './launchRuntime';

const USER_VERSION_OFFSET = 60;
const HEADER_SIZE = 100;

let directory: string;
let filePath: string;
let services: Services;
let pageSize: number;
let pendingPageOffset: number;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'keeplight-'));
  filePath = join(directory, 'keeplight.db');
  services = {
    ...createTestServices({ assets: buildHourlyAssets(3) }),
    openDatabase: async () => openNodeConnection(filePath),
  };
  const runtime = await launchRuntime(services);
  await syncLibrary(runtime);
  await queueAssets(runtime, ['photo-0'], 'manual');
  const layout = await runtime.database.getFirst<{ size: number; rootpage: number }>(sql`
    SELECT page_size AS size, rootpage FROM pragma_page_size, sqlite_schema WHERE name = 'pending_items'`);
  pageSize = Number(layout?.size);
  pendingPageOffset = (Number(layout?.rootpage) - 1) * pageSize;
  await runtime.close();
});

afterEach(() => rmSync(directory, { recursive: true }));

function editFile(editBytes: (bytes: Buffer) => Buffer): Buffer {
  const bytes = editBytes(readFileSync(filePath));
  writeFileSync(filePath, bytes);
  return bytes;
}

function damagePendingTable(): void {
  editFile((bytes) => bytes.fill('garbage', pendingPageOffset, pendingPageOffset + pageSize));
}

describe('a database that cannot be opened', () => {
  it.each<[string, string, (bytes: Buffer) => Buffer]>([
    ['garbage', 'damaged', (bytes) => bytes.fill('garbage')],
    ['cut in half', 'damaged', (bytes) => bytes.subarray(0, bytes.length / 2)],
    ['cut inside its header', 'damaged', (bytes) => bytes.subarray(0, HEADER_SIZE / 2)],
    ['overwritten in its schema', 'damaged', (bytes) => bytes.fill('x', HEADER_SIZE, pageSize)],
    [
      'from a newer version',
      'newerVersion',
      (bytes) => bytes.fill(1, USER_VERSION_OFFSET, USER_VERSION_OFFSET + 4),
    ],
  ])(
    'because it is %s fails as %s and is left as it is',
    async (_name, expectedCause, editBytes) => {
      const bytes = editFile(editBytes);

      const cause = await launchRuntime(services).then(() => 'opened', classifyFailure);

      expect(cause).toBe(expectedCause);
      expect(readFileSync(filePath).equals(bytes)).toBe(true);
    },
  );
});

describe('a database with a damaged table', () => {
  it('reports the damage once a query reads that table', async () => {
    damagePendingTable();
    const runtime = await launchRuntime(services);

    await expect(getIndexedIds(runtime, { isPending: true })).rejects.toThrow('malformed');

    expect(classifyFailure(await runtime.database.waitForDamage())).toBe('damaged');
    await runtime.close();
  });

  it('deletes nothing', async () => {
    damagePendingTable();
    const runtime = await launchRuntime(services);

    const result = await deletePendingAssets(runtime, ['photo-0']);

    expect(result?.isComplete).toBe(false);
    expect(await services.photoLibrary.countAssets()).toBe(3);
    await runtime.close();
  });
});

describe('classifyFailure', () => {
  it('does not classify malformed JSON as damage', async () => {
    const runtime = await launchRuntime(services);

    const reading = runtime.database.getAll(sql`SELECT json('{')`);

    expect(await reading.catch(classifyFailure)).toBe('unknown');
    await runtime.close();
  });
});
