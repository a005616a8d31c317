import '@expo/metro-runtime';
import './browser/overlays.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createDevContext, createDevServices } from './browser/createDevServices';
import { DevControl } from './browser/DevControl';
import { devSettingsStore } from './browser/devSettingsStore';
import { fetchManifest } from './browser/mediaClient';
import { eraseOtherLibrary } from './browser/phoneStorage';
import { SystemDialogHost } from './browser/SystemDialogHost';
import type { DevSettings } from './devSettings';

function applySettingsChange(settings: DevSettings, previous: DevSettings): void {
  if (settings.platform !== previous.platform || settings.appVersion !== previous.appVersion) {
    location.reload();
  } else if (settings.access !== previous.access) {
    // `AppState` reports this event as a return to the foreground, as from the Settings app.
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

async function startApp(): Promise<void> {
  const manifest = await fetchManifest();
  // The app's stores read localStorage on import, so an erasure requires a fresh page.
  if (await eraseOtherLibrary(manifest.libraryId)) return location.reload();

  window.devContext = createDevContext(manifest);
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
