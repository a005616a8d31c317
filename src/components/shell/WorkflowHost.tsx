import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/useRuntime';
import { useTouchPause } from '@/hooks/useTouchPause';

/** Runs the workflows while the library is readable, and pauses them in the background and under a finger. */
export function WorkflowHost({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const { scheduler, librarySync, albumSync } = runtime;
  const touchHandlers = useTouchPause(scheduler);
  const isReadable = useStore(
    runtime.libraryAccess,
    (access) => access === 'all' || access === 'limited',
  );

  useEffect(() => {
    if (!isReadable) return;
    runtime.startWorkflows();
    return () => void runtime.stopWorkflows();
  }, [isReadable, runtime]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      scheduler.setPaused('background', state === 'background');
      if (state !== 'active' || !isReadable) return;
      void librarySync.requestSync();
      void albumSync.requestSync();
    });
    return () => {
      subscription.remove();
      scheduler.setPaused('background', false);
    };
  }, [albumSync, isReadable, librarySync, scheduler]);

  return (
    <View style={{ flex: 1 }} {...touchHandlers}>
      {children}
    </View>
  );
}
