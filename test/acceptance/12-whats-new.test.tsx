import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '@test/createTestServices';
import { relaunchApp, renderApp } from '@test/renderApp';

const POPUP_TITLE = 'What’s new in Keeplight';

async function launchAfterUpgrade(services: TestServices): Promise<void> {
  await renderApp({ ...services, appVersion: '0.9.0' });
  await relaunchApp(services);
}

it('shows no popup on a first install', async () => {
  await renderApp(createTestServices());

  expect(screen.queryByText(POPUP_TITLE)).toBeNull();
});

it('shows the popup on the first launch after an upgrade', async () => {
  await launchAfterUpgrade(createTestServices());

  expect(screen.getByText(POPUP_TITLE)).toBeOnTheScreen();
});

it('shows no popup on the second launch after an upgrade', async () => {
  const services = createTestServices();
  await launchAfterUpgrade(services);

  await relaunchApp(services);

  expect(screen.queryByText(POPUP_TITLE)).toBeNull();
});

it('keeps the popup off the permission gate', async () => {
  const services = createTestServices();
  await renderApp({ ...services, appVersion: '0.9.0' });
  services.photoLibrary.setAccess('denied');

  await relaunchApp(services);

  expect(screen.queryByText(POPUP_TITLE)).toBeNull();
});

it('offers the release notes again under Discover', async () => {
  await renderApp(createTestServices(), '/discover');

  fireEvent.press(screen.getByRole('button', { name: /What’s New/ }));

  expect(await screen.findByText('Version 1.0.0')).toBeOnTheScreen();
});
