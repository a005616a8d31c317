import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactNode } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/platform/Services';
import { useAppSettings } from '@/store/settingsStore';

const TIME_STEP_MS = 50;
const LAUNCH_DURATION_MS = 1500;

afterEach(async () => {
  await AsyncStorage.clear();
  useAppSettings.setState(useAppSettings.getInitialState());
});

/** Advances Jest's fake clock in steps, so that the promises behind each timer settle too. */
export async function advanceTime(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(TIME_STEP_MS));
  }
}

/** Launches the real routes under fake timers, and lets the first sync and its queries finish. */
export async function renderApp(services: Services, initialUrl = '/'): Promise<void> {
  function Wrapper({ children }: PropsWithChildren): ReactNode {
    return <ServicesContext value={services}>{children}</ServicesContext>;
  }
  renderRouter('./app', { initialUrl, wrapper: Wrapper });
  await advanceTime(LAUNCH_DURATION_MS);
}

/** Closes the app and launches it again over the same database and storage. */
export async function relaunchApp(services: Services, initialUrl = '/'): Promise<void> {
  screen.unmount();
  await advanceTime(2 * TIME_STEP_MS);
  await renderApp(services, initialUrl);
}

/** Moves the app to the background or the foreground. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(async () => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});
