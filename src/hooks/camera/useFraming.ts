import { delay } from 'es-toolkit/promise/delay';
import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  INITIAL_FRAMING,
  updateFraming,
  type FramingEvent,
  type FramingState,
} from '@/domain/camera/framing';
import { selectTarget } from '@/domain/camera/framingTarget';
import type { PhoneRotation } from '@/domain/camera/previewGeometry';
import type { CameraSession } from '@/platform/CameraServices';

/** The pause between two detections, which never overlap. */
const DETECTION_INTERVAL_MS = 200;

interface FramingInput {
  /** Null turns framing off. */
  session: CameraSession | null;
  isSteady: boolean;
  rotation: PhoneRotation;
  prefersFace: boolean;
}

/** Returns a store, so that a moving target renders only the guide and not the screen. */
export function useFraming(input: FramingInput): StoreApi<FramingState> {
  const { session, isSteady, rotation, prefersFace } = input;
  const [store] = useState(() => createStore<FramingState>(() => INITIAL_FRAMING));

  useEffect(() => {
    if (!session || !isSteady) return;
    let isRunning = true;

    function applyEvent(event: FramingEvent): void {
      store.setState((state) => updateFraming(state, event), true);
    }

    async function runDetectionLoop(source: CameraSession): Promise<void> {
      while (isRunning) {
        // A frame that cannot be read counts as one without a subject.
        const detection = await source.detectSubjects(rotation, prefersFace).catch(() => null);
        const target = detection && selectTarget(detection, rotation, store.getState().target);
        if (isRunning) applyEvent({ type: 'detection', target });
        await delay(DETECTION_INTERVAL_MS);
      }
    }

    applyEvent({ type: 'steadiness', isSteady: true });
    void runDetectionLoop(session);
    return () => {
      isRunning = false;
      applyEvent({ type: 'steadiness', isSteady: false });
    };
  }, [session, isSteady, rotation, prefersFace, store]);

  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.phase === 'aligned' && previous.phase !== 'aligned') {
          void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
        }
      }),
    [store],
  );

  return store;
}
