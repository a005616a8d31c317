import { screen } from '@testing-library/react-native';
import { subYears } from 'date-fns/subYears';
import { State } from 'react-native-gesture-handler';

import { buildAsset, parseLocalTime } from '@test/builders';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { relaunchApp, renderApp } from '@test/renderApp';
import { confirmDeleteAll } from '@test/steps/deletionSteps';
import { getTileIds, performGesture, pressButton } from '@test/steps/screenSteps';

function createServices(): TestServices {
  return createTestServices({
    assets: [
      buildAsset({ id: 'first', capturedAt: parseLocalTime('2026-05-03T10:00') }),
      buildAsset({ id: 'second', capturedAt: parseLocalTime('2026-05-02T10:00') }),
      buildAsset({ id: 'april-first', capturedAt: parseLocalTime('2026-04-02T10:00') }),
      buildAsset({ id: 'april-second', capturedAt: parseLocalTime('2026-04-01T10:00') }),
    ],
  });
}

async function swipeCard(translationX: number, translationY: number): Promise<void> {
  const end = { state: State.END, translationX, translationY, velocityX: 0, velocityY: 0 };
  await performGesture('top-card', [{ state: State.ACTIVE }, end]);
}

describe('swipe review', () => {
  it('ends a month on a summary that leads to what a left swipe queued', async () => {
    await renderApp(createServices(), '/review');
    await swipeCard(200, 0);
    await swipeCard(-200, 0);

    await pressButton('Open Pending deletion · 1');

    expect(await screen.findByTestId('tile-second')).toBeOnTheScreen();
  });

  it('favourites the photo on a swipe up', async () => {
    const services = createServices();
    await renderApp(services, '/review');

    await swipeCard(0, -200);

    expect(services.photoLibrary.findAsset('first')?.isFavorite).toBe(true);
  });

  it('undoes every decision of the session', async () => {
    const services = createServices();
    await renderApp(services, '/review');
    await pressButton('Favorite');
    await pressButton('Queue');

    await pressButton('Undo the last one');
    await pressButton('Undo');

    await relaunchApp(services);
    expect(screen.getByRole('button', { name: /^0% reviewed/ })).toBeOnTheScreen();
    expect(screen.queryByTestId('pending-badge')).toBeNull();
    expect(services.photoLibrary.findAsset('first')?.isFavorite).toBe(false);
  });

  it('counts toward the organizing progress', async () => {
    await renderApp(createServices());
    await pressButton(/^0% reviewed/);

    await pressButton('Keep');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^25% reviewed/ })).toBeOnTheScreen();
  });

  it('resumes in the chosen month after a relaunch', async () => {
    const services = createServices();
    await renderApp(services, '/review');
    await pressButton('Choose a month');
    await pressButton(/April 2026/);
    await pressButton('Keep');

    await relaunchApp(services, '/review');

    expect(screen.getByTestId('review-card-april-second')).toBeOnTheScreen();
  });

  it('includes earlier sessions in the month’s progress', async () => {
    const services = createServices();
    await renderApp(services, '/review');
    await pressButton('Keep');

    await relaunchApp(services, '/review');

    expect(screen.getByLabelText('Progress through this month')).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('brings the card back when the system refuses to favourite it', async () => {
    const services = createServices();
    jest
      .spyOn(services.photoLibrary, 'setFavorite')
      .mockRejectedValue(new Error('Request was declined'));
    await renderApp(services, '/review');

    await pressButton('Favorite');

    expect(screen.getByTestId('review-card-first')).toBeOnTheScreen();
  });
});

describe('the review summary', () => {
  async function queueSecondAndOpenPending(): Promise<void> {
    await renderApp(createServices(), '/review');
    await pressButton('Keep');
    await pressButton('Queue');
    await pressButton('Open Pending deletion · 1');
  }

  it('counts an item that was restored as kept', async () => {
    await queueSecondAndOpenPending();

    await pressButton('Restore all');
    await pressButton('Back');

    expect(await screen.findByText('2')).toBeOnTheScreen();
  });

  it('reports an item that was deleted', async () => {
    await queueSecondAndOpenPending();

    await confirmDeleteAll();

    expect(await screen.findByText('Deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Queued for deletion')).toBeNull();
  });

  it('skips a deleted item on undo', async () => {
    await queueSecondAndOpenPending();
    await confirmDeleteAll();

    await pressButton('Undo the last one');

    expect(screen.getByTestId('review-card-first')).toBeOnTheScreen();
  });
});

describe('On this day', () => {
  it('opens the photos of today’s date in an earlier year', async () => {
    // Four years back, so that 29 February has a counterpart too.
    const assets = [
      buildAsset({ id: 'memory', capturedAt: subYears(Date.now(), 4).getTime() }),
      buildAsset({ id: 'today', capturedAt: Date.now() }),
    ];
    await renderApp(createTestServices({ assets }));

    await pressButton(/4 years ago/);

    expect(getTileIds()).toEqual(['memory']);
  });
});
