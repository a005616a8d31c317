import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n/translator';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  /** The newest app version whose release notes need no popup. Null until the first launch. */
  lastSeenVersion: string | null;
}

/** Change a setting with `useAppSettings.setState`. */
export const useAppSettings = create<Settings>()(
  persist((): Settings => ({ theme: 'system', language: 'system', lastSeenVersion: null }), {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
