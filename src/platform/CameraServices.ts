import type { ComponentType } from 'react';

import type { ExposureRange } from '@/domain/camera/exposure';
import type { Detection } from '@/domain/camera/framingTarget';
import type { PhoneRotation } from '@/domain/camera/previewGeometry';
import type { Acceleration } from '@/domain/camera/steadiness';
import type { Point, Rect } from '@/domain/geometry';

/** `undetermined` means that a request can still show the system dialog. */
export type CameraAccess = 'undetermined' | 'denied' | 'granted';
export type Lens = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

export interface LensCapabilities {
  hasFlash: boolean;
  canFocusAtPoint: boolean;
  canLock: boolean;
  /** Null when the lens has no exposure compensation. */
  exposureRange: ExposureRange | null;
}

export interface CapturedPhoto {
  /** A temporary JPEG, never mirrored, that its EXIF orientation turns upright. */
  fileUri: string;
  /** In EV, as the lens applied it, which can be the nearest step to the requested value. */
  exposureBias: number;
}

/** One lens while it runs. Points are normalised to 0–1 of the preview. */
export interface CameraSession {
  readonly capabilities: LensCapabilities;
  setExposureBias(bias: number): Promise<void>;
  focusAt(point: Point, isLocked: boolean): Promise<void>;
  /** Releases the point and the lock, and returns to continuous metering. */
  resetFocus(): Promise<void>;
  /** Boxes are normalised to the latest preview frame, turned upright by `rotation`. */
  detectSubjects(rotation: PhoneRotation, includesFaces: boolean): Promise<Detection>;
  takePhoto(): Promise<CapturedPhoto>;
}

export interface CameraPreviewProps {
  lens: Lens;
  flashMode: FlashMode;
  /** Called again after a lens switch or a rebind. A new session starts without bias or lock. */
  onReady(session: CameraSession): void;
  onError(): void;
  onAcceleration(sample: Acceleration): void;
  /** The rotation that the next photo will have. It starts at 0. */
  onRotationChange(rotation: PhoneRotation): void;
}

export interface Camera {
  /** Fills its parent, mirrored for the front lens. Camera and sensors run while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  listLenses(): Promise<Lens[]>;
  getAccess(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
}

/** A photo's files between the shutter and the library. */
export interface CaptureFiles {
  readBytes(fileUri: string): Promise<Uint8Array>;
  /** Returns the URI of a new temporary file. */
  writeTemporary(bytes: Uint8Array): Promise<string>;
  /** `rect` is in pixels of the upright image. Returns a new temporary JPEG without metadata. */
  cropImage(fileUri: string, rect: Rect): Promise<string>;
  /** Moves the file to storage that the system never purges, and returns its new URI. */
  moveToUnsaved(fileUri: string, filename: string): Promise<string>;
  listUnsaved(): Promise<string[]>;
  deleteFile(fileUri: string): Promise<void>;
}

export interface CameraServices {
  camera: Camera;
  captureFiles: CaptureFiles;
}
