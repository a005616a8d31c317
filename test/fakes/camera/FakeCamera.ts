import { createElement, useEffect, useEffectEvent, type ReactNode } from 'react';

import type { Detection } from '@/domain/camera/framingTarget';
import type { Point } from '@/domain/geometry';
import type {
  Camera,
  CameraAccess,
  CameraPreviewProps,
  CameraSession,
  CaptureFiles,
  Lens,
  LensCapabilities,
} from '@/platform/CameraServices';

import { buildEmptyJpeg } from './FakeCaptureFiles';

const SAMPLE_INTERVAL_MS = 100;

/** A test sets the scene and the lens's abilities, and reads what the app asked of the lens. */
export class FakeCamera implements Camera {
  access: CameraAccess = 'granted';
  answerToRequest: CameraAccess = 'granted';
  lenses: Lens[] = ['back', 'front'];
  capabilities: LensCapabilities = {
    hasFlash: true,
    canFocusAtPoint: true,
    canLock: true,
    exposureRange: { min: -8, max: 8 },
  };
  detection: Detection = { faces: [], salientBox: null };
  isShaking = false;
  photoJpeg = buildEmptyJpeg({ width: 3000, height: 4000 });

  exposureBias = 0;
  focus: { point: Point; isLocked: boolean } | null = null;

  /** An empty host view: a test reads its props and fires `error` or `rotationChange` on it. */
  readonly Preview = (props: CameraPreviewProps): ReactNode =>
    createElement(FakePreview, { camera: this, ...props });

  constructor(private readonly files: CaptureFiles) {}

  async listLenses(): Promise<Lens[]> {
    return this.lenses;
  }

  async getAccess(): Promise<CameraAccess> {
    return this.access;
  }

  async requestAccess(): Promise<CameraAccess> {
    this.access = this.answerToRequest;
    return this.access;
  }

  placeSubject({ x, y }: Point): void {
    this.detection = {
      faces: [],
      salientBox: { x: x - 0.1, y: y - 0.1, width: 0.2, height: 0.2 },
    };
  }

  /** Like a rebind on a phone, it loses the bias and the focus point. */
  openSession(): CameraSession {
    this.exposureBias = 0;
    this.focus = null;
    return {
      capabilities: this.capabilities,
      setExposureBias: async (bias) => {
        this.exposureBias = bias;
      },
      focusAt: async (point, isLocked) => {
        this.focus = { point, isLocked };
      },
      resetFocus: async () => {
        this.focus = null;
      },
      detectSubjects: async (_rotation, includesFaces) => ({
        ...this.detection,
        faces: includesFaces ? this.detection.faces : [],
      }),
      takePhoto: async () => ({
        fileUri: await this.files.writeTemporary(this.photoJpeg),
        exposureBias: this.exposureBias,
      }),
    };
  }
}

function FakePreview({ camera, ...props }: CameraPreviewProps & { camera: FakeCamera }): ReactNode {
  const bindLens = useEffectEvent(() => props.onReady(camera.openSession()));
  useEffect(() => bindLens(), [props.lens]);

  const reportSample = useEffectEvent(() => {
    const timeMs = Date.now();
    props.onAcceleration({ x: camera.isShaking ? Math.sin(timeMs) : 0, y: 1, z: 0, timeMs });
  });
  useEffect(() => {
    const interval = setInterval(() => reportSample(), SAMPLE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return createElement('View', { testID: 'camera-preview', ...props });
}
