import type { QueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise/delay';

import type { ChangeTopic } from '@/services/changeBus';

import { createQueryClient, invalidateTopics, pauseWorkDuringLoads } from '../queryClient';

const queryClient: QueryClient = createQueryClient();

function loadQuery(topic: ChangeTopic, queryFn = async () => 'rows'): Promise<string> {
  return queryClient.fetchQuery({ queryKey: [topic], queryFn, meta: { topics: [topic] } });
}

afterEach(() => queryClient.clear());

it('invalidates only the queries that read a published topic', async () => {
  await Promise.all([loadQuery('pending'), loadQuery('places')]);

  await invalidateTopics(queryClient, ['pending']);

  expect(queryClient.getQueryState(['pending'])?.isInvalidated).toBe(true);
  expect(queryClient.getQueryState(['places'])?.isInvalidated).toBe(false);
});

it('lets a first load finish that starts while an invalidation waits', async () => {
  const invalidation = invalidateTopics(queryClient, ['groups']);
  const load = loadQuery('groups', () => delay(10).then(() => 'rows'));

  await invalidation;

  await expect(load).resolves.toBe('rows');
  expect(queryClient.getQueryState(['groups'])?.isInvalidated).toBe(true);
});

describe('pauseWorkDuringLoads', () => {
  const scheduler = { setPaused: jest.fn(), waitForIdle: jest.fn() };
  let stopPausing: () => void;

  beforeEach(() => {
    stopPausing = pauseWorkDuringLoads(queryClient, scheduler);
  });
  afterEach(() => stopPausing());

  it('pauses while a query loads', async () => {
    const load = loadQuery('assets');

    expect(scheduler.setPaused).toHaveBeenLastCalledWith('screenLoad', true);
    await load;
  });

  it('resumes once the query has loaded', async () => {
    await loadQuery('assets');

    expect(scheduler.setPaused).toHaveBeenLastCalledWith('screenLoad', false);
  });

  it('does not pause for a reload', async () => {
    await loadQuery('assets');
    scheduler.setPaused.mockClear();

    await queryClient.refetchQueries();

    expect(scheduler.setPaused).not.toHaveBeenCalledWith('screenLoad', true);
  });

  it('resumes when a loading query is cancelled', async () => {
    const load = loadQuery('assets', () => new Promise(() => undefined));

    await Promise.allSettled([load, queryClient.cancelQueries()]);

    expect(scheduler.setPaused).toHaveBeenLastCalledWith('screenLoad', false);
  });
});
