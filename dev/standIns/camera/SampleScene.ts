import { clamp } from 'es-toolkit';

import { FRAME_CENTER } from '@/domain/camera/previewGeometry';
import { getCenter, type Point, type Rect, type Size } from '@/domain/geometry';
import type { CameraSession, Lens } from '@/platform/CameraServices';

import type { EntryRecognition } from '../../DevContext';

export const FRAME: Size = { width: 900, height: 1200 };
/** The scene is at least this much larger than the frame, which leaves room to pan. */
const MIN_ZOOM = 1.45;
const MAX_ZOOM = 4;
const DISPLAY_GAMMA = 2.2;

function getZoom(subjectPosition: number): number {
  return clamp(0.5 / Math.min(subjectPosition, 1 - subjectPosition), MIN_ZOOM, MAX_ZOOM);
}

/** A library photo in front of a simulated lens, drawn on `canvas` as the preview shows it. */
export class SampleScene implements CameraSession {
  readonly capabilities;
  /** A drag then belongs to the app's sun slider. */
  hasFocusPoint = false;
  private bias = 0;
  /** Where the scene lies, in pixels of the unmirrored frame. */
  private readonly bounds: Rect;

  constructor(
    private readonly canvas: HTMLCanvasElement,
    private readonly image: ImageBitmap,
    private readonly recognition: EntryRecognition,
    private readonly lens: Lens,
  ) {
    const exposureRange = { min: -8, max: 8 };
    const hasFlash = lens === 'back';
    this.capabilities = { hasFlash, canFocusAtPoint: true, canLock: true, exposureRange };
    const box = recognition.faces[0]?.box ?? recognition.salientBox;
    const subject = box ? getCenter(box) : FRAME_CENTER;
    // A subject near an edge needs a larger scene, or it could not be panned to the centre.
    const scale = Math.max(
      (FRAME.width / image.width) * getZoom(subject.x),
      (FRAME.height / image.height) * getZoom(subject.y),
    );
    this.bounds = { x: 0, y: 0, width: image.width * scale, height: image.height * scale };
    // The subject starts off-centre, so that there is something to align.
    this.moveScene({
      x: 0.7 * FRAME.width - subject.x * this.bounds.width,
      y: 0.56 * FRAME.height - subject.y * this.bounds.height,
    });
  }

  /** `offset` is in fractions of the preview. */
  panScene(offset: Point): void {
    const x = this.lens === 'front' ? -offset.x : offset.x;
    this.moveScene({ x: x * FRAME.width, y: offset.y * FRAME.height });
  }

  async setExposureBias(bias: number): Promise<void> {
    this.bias = bias;
    this.drawScene();
  }

  async focusAt(): Promise<void> {
    this.hasFocusPoint = true;
  }

  async resetFocus(): Promise<void> {
    this.hasFocusPoint = false;
  }

  detectSubjects: CameraSession['detectSubjects'] = async (_rotation, includesFaces) => {
    const { faces, salientBox } = this.recognition;
    return {
      faces: includesFaces ? faces.flatMap(({ box }) => this.mapToPreview(box) ?? []) : [],
      salientBox: salientBox && this.mapToPreview(salientBox),
    };
  };

  takePhoto: CameraSession['takePhoto'] = async () => ({
    fileUri: this.canvas.toDataURL('image/jpeg'),
    exposureBias: this.bias,
  });

  private moveScene({ x, y }: Point): void {
    this.bounds.x = clamp(this.bounds.x + x, FRAME.width - this.bounds.width, 0);
    this.bounds.y = clamp(this.bounds.y + y, FRAME.height - this.bounds.height, 0);
    this.drawScene();
  }

  private drawScene(): void {
    const context = this.canvas.getContext('2d');
    if (!context) return;
    const { x, y, width, height } = this.bounds;
    context.filter = `brightness(${2 ** (this.bias / DISPLAY_GAMMA)})`;
    context.drawImage(this.image, x, y, width, height);
  }

  /** Null when the centre of `box` is out of view. */
  private mapToPreview(box: Rect): Rect | null {
    const width = (box.width * this.bounds.width) / FRAME.width;
    const height = (box.height * this.bounds.height) / FRAME.height;
    const left = (this.bounds.x + box.x * this.bounds.width) / FRAME.width;
    const y = (this.bounds.y + box.y * this.bounds.height) / FRAME.height;
    const isInView = [left + width / 2, y + height / 2].every((value) => value > 0 && value < 1);
    return isInView
      ? { x: this.lens === 'front' ? 1 - left - width : left, y, width, height }
      : null;
  }
}
