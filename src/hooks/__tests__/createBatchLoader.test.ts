import type { SqlExecutor } from '@/database/Database';

import { createBatchLoader } from '../createBatchLoader';

const executor = {} as SqlExecutor;

function createLoadAll(): jest.Mock<Promise<string[]>, [SqlExecutor, readonly string[]]> {
  return jest.fn(async (_executor, keys) => keys.map((key) => key.toUpperCase()));
}

it('gives each caller the value of its own key', async () => {
  const load = createBatchLoader(createLoadAll());

  expect(await Promise.all([load(executor, 'a'), load(executor, 'b')])).toEqual(['A', 'B']);
});

it('loads the keys of one task together, and a later key apart', async () => {
  const loadAll = createLoadAll();
  const load = createBatchLoader(loadAll);

  await Promise.all([load(executor, 'a'), load(executor, 'b')]);
  await load(executor, 'c');

  expect(loadAll.mock.calls.map(([, keys]) => keys)).toEqual([['a', 'b'], ['c']]);
});

it('rejects every call of a batch that fails', async () => {
  const load = createBatchLoader(createLoadAll().mockRejectedValue(new Error('disk I/O error')));

  const results = await Promise.allSettled([load(executor, 'a'), load(executor, 'b')]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
