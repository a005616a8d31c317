import type { StoreApi } from 'zustand/vanilla';

import type { TextBlock } from '@/domain/analysis/assetAnalysis';
import type { LuminanceImage } from '@/domain/analysis/luminanceImage';
import type { Rect, Size } from '@/domain/geometry';
import type { FakePhotoLibrary } from '@test/fakes/FakePhotoLibrary';

import type { DevSettings } from './devSettings';

/** What `library.json` says a recogniser finds. Boxes are normalised, with a top-left origin. */
export interface EntryRecognition {
  /** Most confident first. */
  labels: string[];
  textBlocks: TextBlock[];
  faces: { box: Rect; eyesClosed: boolean }[];
  salientBox: Rect | null;
}

export interface RgbaImage extends Size {
  /** Four bytes per pixel, row by row. */
  data: Uint8Array;
}

export interface SystemDialog<Answer extends string> {
  title: string;
  message?: string;
  buttons: { label: string; answer: Answer; isDestructive?: boolean }[];
}

/** The part of `DevContext` that also exists in Node, where the report command runs. */
export interface HeadlessDevContext {
  photoLibrary: FakePhotoLibrary;
  settings: StoreApi<DevSettings>;
  /** Empty for an asset that `library.json` does not describe. */
  getEntryRecognition(assetId: string): EntryRecognition;
  /** The analyser's thumbnail. Rejects when the file cannot be decoded. */
  readPixels(assetId: string): Promise<LuminanceImage>;
}

/** What the dev entry hands to each stand-in. */
export interface DevContext extends HeadlessDevContext {
  /** Null unless the asset is a Live Photo. */
  getLiveVideoUri(assetId: string): string | null;
  /** Resolves with the `answer` of the pressed button. */
  showSystemDialog<Answer extends string>(dialog: SystemDialog<Answer>): Promise<Answer>;
}

declare global {
  interface Window {
    /** Lets browser tests and the console act as the phone. */
    devContext: DevContext;
  }
}
