import '@expo/metro-runtime';
import './browser/overlays.css';

import { registerRootComponent } from 'expo';
import { InteractionManager } from 'react-native';

import { App } from '@/App';

import { createDevContext, createDevServices } from './browser/createDevServices';
import { DevControl } from './browser/DevControl';
import { devSettingsStore } from './browser/devSettingsStore';
import { fetchManifest } from './browser/mediaClient';
import { eraseOtherLibrary, importPhoneDatabase } from './browser/phoneStorage';
import { SystemDialogHost } from './browser/SystemDialogHost';
import { LIBRARY_SET_UP_MEASURE, type DevSettings } from './devSettings';

// In a browser, `FlatList` renders its next rows in an idle callback, which a busy page may not run
// until the next input. With a deadline it uses a timer instead, as it does on a phone.
const INTERACTION_DEADLINE_MS = 100;
InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);

function applySettingsChange(settings: DevSettings, previous: DevSettings): void {
  if (settings.platform !== previous.platform || settings.appVersion !== previous.appVersion) {
    location.reload();
  } else if (settings.access !== previous.access) {
    // `AppState` reports this event as a return to the foreground, as from the Settings app.
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

async function startApp(): Promise<void> {
  const setUpStartTime = performance.now();
  const manifest = await fetchManifest();
  // The app's stores read localStorage on import, so an erasure requires a fresh page.
  if (await eraseOtherLibrary(manifest.libraryId)) return location.reload();

  const databaseUrl = new URLSearchParams(location.search).get('database');
  if (databaseUrl) await importPhoneDatabase(databaseUrl);

  window.devContext = createDevContext(manifest);
  // The stand-in sorts its assets on the first call, which a phone's library has already done.
  await window.devContext.photoLibrary.listAssetIds();
  performance.measure(LIBRARY_SET_UP_MEASURE, { start: setUpStartTime });

  const services = createDevServices(window.devContext);
  devSettingsStore.subscribe(applySettingsChange);
  registerRootComponent(() => (
    <>
      <App services={services} />
      <SystemDialogHost />
      <DevControl />
    </>
  ));
}

void startApp();
