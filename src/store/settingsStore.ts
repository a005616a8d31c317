import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { INITIAL_UI_STATE, type UiState } from '@/domain/uiState';
import type { Language } from '@/i18n/translator';

export interface Settings extends Pick<UiState, 'lastSeenVersion'> {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
}

/** Change a setting with `useAppSettings.setState`. */
export const useAppSettings = create<Settings>()(
  persist(
    (): Settings => ({
      theme: 'system',
      language: 'system',
      lastSeenVersion: INITIAL_UI_STATE.lastSeenVersion,
    }),
    {
      name: 'settings',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
