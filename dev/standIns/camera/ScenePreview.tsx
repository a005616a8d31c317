import { useEffect, useEffectEvent, useRef, type PointerEvent, type ReactNode } from 'react';

import type { CameraPreviewProps } from '@/platform/CameraServices';

import type { DevContext } from '../../DevContext';
import { loadSampleScene } from './loadSampleScene';
import { FRAME, type SampleScene } from './SampleScene';

const SAMPLE_INTERVAL_MS = 50;
const INITIAL_SHAKE_MS = 1200;
const SHAKE_KEY = 's';
const KEY_STEP = 0.02;
const KEY_OFFSETS: Record<string, { x: number; y: number }> = {
  ArrowLeft: { x: -KEY_STEP, y: 0 },
  ArrowRight: { x: KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: -KEY_STEP },
  ArrowDown: { x: 0, y: KEY_STEP },
};

interface ScenePreviewProps extends CameraPreviewProps {
  context: DevContext;
  sceneName: string;
}

/** Dragging or the arrow keys pan the scene. The phone shakes at first, and while S is held. */
export function ScenePreview({
  context,
  sceneName,
  lens,
  ...listeners
}: ScenePreviewProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const scene = useRef<SampleScene | null>(null);

  const reportScene = useEffectEvent((loadedScene: SampleScene | null) => {
    scene.current = loadedScene;
    if (loadedScene && sceneName !== 'busy') listeners.onReady(loadedScene);
    else listeners.onError();
  });
  useEffect(() => {
    if (!canvas.current || sceneName === 'slow') return;
    let isCurrent = true;
    void loadSampleScene(context, canvas.current, lens, sceneName)
      .catch(() => null)
      .then((loadedScene) => isCurrent && reportScene(loadedScene));
    return () => {
      isCurrent = false;
    };
  }, [context, lens, sceneName]);

  const reportSample = useEffectEvent((timeMs: number, isShaking: boolean) =>
    listeners.onAcceleration({ x: isShaking ? Math.sin(timeMs / 40) : 0, y: 1, z: 0, timeMs }),
  );
  useEffect(() => {
    let shakeEndMs = Date.now() + INITIAL_SHAKE_MS;
    const interval = setInterval(
      () => reportSample(Date.now(), Date.now() < shakeEndMs),
      SAMPLE_INTERVAL_MS,
    );
    function handleKey({ type, key }: KeyboardEvent): void {
      const offset = KEY_OFFSETS[key];
      if (offset && type === 'keydown') scene.current?.panScene(offset);
      if (key === SHAKE_KEY) shakeEndMs = type === 'keydown' ? Infinity : 0;
    }
    const controller = new AbortController();
    window.addEventListener('keydown', handleKey, { signal: controller.signal });
    window.addEventListener('keyup', handleKey, { signal: controller.signal });
    return () => {
      clearInterval(interval);
      controller.abort();
    };
  }, []);

  function handlePointerMove({ buttons, movementX, movementY, currentTarget }: PointerEvent): void {
    if (buttons === 0 || scene.current?.hasFocusPoint) return;
    const { clientWidth, clientHeight } = currentTarget;
    scene.current?.panScene({ x: movementX / clientWidth, y: movementY / clientHeight });
  }

  const transform = lens === 'front' ? 'scaleX(-1)' : 'none';
  return (
    <canvas
      ref={canvas}
      {...FRAME}
      onPointerMove={handlePointerMove}
      style={{ position: 'absolute', width: '100%', height: '100%', transform }}
    />
  );
}
