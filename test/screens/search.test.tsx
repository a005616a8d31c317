import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { advanceTime, relaunchApp, renderApp } from '@test/renderApp';
import { pressButton } from '@test/steps/screenSteps';

const PLACEHOLDER = 'Subjects, text, places, dates';

function createSearchServices(): TestServices {
  const services = createTestServices({
    assets: [
      buildAsset({ id: 'beachDog', capturedAt: parseLocalTime('2025-05-03T10:00') }),
      buildAsset({ id: 'beach', capturedAt: parseLocalTime('2024-08-10T10:00') }),
    ],
  });
  services.analyzer.setAsset('beachDog', { labels: ['Beach', 'Dog'] });
  services.analyzer.setAsset('beach', { labels: ['Beach'] });
  return services;
}

async function openSearch(services = createSearchServices()): Promise<void> {
  await renderApp(services, '/search');
  await advanceTime(1500);
}

async function typeQuery(query: string): Promise<void> {
  fireEvent.changeText(screen.getByPlaceholderText(PLACEHOLDER), query);
  await advanceTime(600);
}

async function submitQuery(query: string): Promise<void> {
  await typeQuery(query);
  fireEvent(screen.getByPlaceholderText(PLACEHOLDER), 'submitEditing');
  await advanceTime(100);
}

it('shows how each term was read as a chip', async () => {
  await openSearch();
  await typeQuery('2025年5月海边的狗');
  expect(screen.getByRole('button', { name: 'Remove May 2025' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Remove Beach' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Remove Dog' })).toBeVisible();
});

it('shows the days of a range in its chip', async () => {
  await openSearch();
  await typeQuery('2024-2025');
  expect(screen.getByRole('button', { name: 'Remove Jan 1, 2024 – Dec 31, 2025' })).toBeVisible();
});

it('widens the results when a chip is removed', async () => {
  await openSearch();
  await typeQuery('beach dog');
  await pressButton('Remove Dog');
  expect(screen.getByDisplayValue('beach')).toBeVisible();
  expect(screen.getByText('2 results')).toBeVisible();
});

it('completes the last term from a suggestion', async () => {
  await openSearch();
  await typeQuery('dog be');
  await pressButton('Search for dog Beach');
  expect(screen.getByDisplayValue('dog Beach')).toBeVisible();
});

it('offers a near term when nothing matches', async () => {
  await openSearch();
  await typeQuery('baech');
  expect(screen.getByText('No matches')).toBeVisible();
  await pressButton('Search for Beach');
  expect(screen.getByText('2 results')).toBeVisible();
});

it('searches for a subject from its tile', async () => {
  await openSearch();
  await pressButton('Search for Dog');
  expect(screen.getByText('1 result')).toBeVisible();
});

it('refuses a query of more than 200 characters', async () => {
  await openSearch();
  await typeQuery('a'.repeat(201));
  expect(screen.getByText('That search is too long. Use 200 characters or fewer.')).toBeVisible();
});

it('says how much is searchable while analysis is incomplete', async () => {
  const services = createSearchServices();
  await openSearch(services);
  jest.spyOn(services.analyzer, 'analyze').mockReturnValue(new Promise(() => undefined));
  await act(async () => services.photoLibrary.putAssets([buildAsset()]));
  await advanceTime(3000);
  await typeQuery('beach');
  expect(screen.getByText(/Content search covers 2 of 3 items/)).toBeVisible();
});

describe('recent searches', () => {
  it('keeps a submitted query after a relaunch', async () => {
    const services = createSearchServices();
    await openSearch(services);
    await submitQuery('dog');
    await relaunchApp(services, '/search');
    expect(screen.getByRole('button', { name: 'Search again for dog' })).toBeVisible();
  });

  it('keeps a query whose result was opened', async () => {
    const services = createSearchServices();
    await openSearch(services);
    await typeQuery('dog');
    await pressButton(/^Photo, May 3, 2025/);
    await relaunchApp(services, '/search');
    expect(screen.getByRole('button', { name: 'Search again for dog' })).toBeVisible();
  });

  it('does not keep a query that was only typed', async () => {
    await openSearch();
    await typeQuery('do');
    await typeQuery('');
    expect(screen.queryByText('Recent searches')).toBeNull();
  });

  it('can be cleared', async () => {
    await openSearch();
    await submitQuery('dog');
    await typeQuery('');
    await pressButton('Clear all');
    expect(screen.queryByText('Recent searches')).toBeNull();
  });
});
