import { clamp } from 'es-toolkit/math/clamp';
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { getSliderRange, type ExposureRange } from '@/domain/camera/exposure';
import { STYLE_RULES, type ShootingStyle } from '@/domain/camera/shootingStyle';
import type { Point } from '@/domain/geometry';
import type { CameraSession } from '@/platform/CameraServices';

export interface Focus {
  /** Normalised to the preview. */
  point: Point;
  isLocked: boolean;
}

export interface CameraControls {
  focus: Focus | null;
  /** In EV. */
  bias: number;
  /** Null when the lens has no exposure compensation. */
  biasRange: ExposureRange | null;
  setBias(bias: number): void;
  focusAt(point: Point): void;
  lockAt(point: Point): void;
  releaseFocus(): void;
}

/** A focus point ends with its session. The bias outlives it, and ends with its style. */
export function useCameraControls(
  session: CameraSession | null,
  style: ShootingStyle,
  onError: () => void,
): CameraControls {
  const [sessionFocus, setSessionFocus] = useState<{ session: CameraSession; focus: Focus }>();
  const [exposure, setExposure] = useState({ style, bias: STYLE_RULES[style].exposureBias });
  if (exposure.style !== style) setExposure({ style, bias: STYLE_RULES[style].exposureBias });

  const lensRange = session?.capabilities.exposureRange;
  const biasRange = lensRange ? getSliderRange(lensRange) : null;
  const bias = biasRange ? clamp(exposure.bias, biasRange.min, biasRange.max) : 0;

  const applyBias = useEffectEvent((target: CameraSession, value: number) => {
    target.setExposureBias(value).catch(onError);
  });
  useEffect(() => {
    if (session?.capabilities.exposureRange) applyBias(session, bias);
  }, [session, bias]);

  function setFocus(focus: Focus): void {
    if (!session) return;
    setSessionFocus({ session, focus });
    if (!focus.isLocked && !session.capabilities.canFocusAtPoint) return;
    session.focusAt(focus.point, focus.isLocked).catch(() => {
      setSessionFocus(undefined);
      onError();
    });
  }

  return {
    focus: sessionFocus?.session === session ? sessionFocus.focus : null,
    bias,
    biasRange,
    setBias: (value) => setExposure({ style, bias: value }),
    focusAt: (point) => setFocus({ point, isLocked: false }),
    lockAt(point) {
      void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
      setFocus({ point, isLocked: true });
    },
    releaseFocus() {
      setSessionFocus(undefined);
      session?.resetFocus().catch(onError);
    },
  };
}
