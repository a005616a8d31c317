import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { GridSkeleton } from '@/components/assets/grid/GridSkeleton';
import { SyncErrorState } from '@/components/sync/SyncErrorState';
import { Screen } from '@/components/ui';
import { useAccessActions } from '@/hooks/access/useAccessActions';
import { useRuntime } from '@/hooks/useRuntime';

import { AccessDeniedScreen, AccessRequestScreen } from './AccessScreens';

/** Renders `children` only while everything that they can read from the index is accessible. */
export function PermissionGate({ children }: PropsWithChildren): ReactNode {
  const { libraryAccess, librarySync } = useRuntime();
  const { refreshAccess } = useAccessActions();
  const access = useStore(libraryAccess);
  const isSelectionApplied = useStore(librarySync.status, (status) => status.isSelectionApplied);
  const syncError = useStore(librarySync.status, (status) => status.error);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshAccess();
    });
    return () => subscription.remove();
  }, [refreshAccess]);

  if (access === 'undetermined') return <AccessRequestScreen />;
  if (access === 'denied') return <AccessDeniedScreen />;
  if (access === 'all' || isSelectionApplied) return children;
  return (
    <Screen>
      {syncError ? <SyncErrorState error={syncError} /> : <GridSkeleton mode="day" />}
    </Screen>
  );
}
