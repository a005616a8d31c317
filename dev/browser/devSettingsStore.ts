import { createStore } from 'zustand/vanilla';
import { persist } from 'zustand/middleware';

import { DEFAULT_DEV_SETTINGS, DEV_SETTINGS_KEY, type DevSettings } from '../devSettings';

export const devSettingsStore = createStore<DevSettings>()(
  persist(() => DEFAULT_DEV_SETTINGS, { name: DEV_SETTINGS_KEY }),
);

const urlSettings = new URLSearchParams(location.search).get('dev');
if (urlSettings) devSettingsStore.setState(JSON.parse(urlSettings));
