import type { ComponentType, Ref } from 'react';

import type { TextBlock } from '@/domain/analysis/assetAnalysis';
import type { Size } from '@/domain/geometry';

export interface TextSelectionLayerProps {
  imageUri: string;
  /** The size of the displayed image, which the layer covers exactly. */
  size: Size;
  textBlocks: readonly TextBlock[];
}

export interface LivePhotoPlayerProps {
  assetId: string;
  onEnd(): void;
  onError(): void;
}

export interface VideoSurfaceHandle {
  play(): void;
  pause(): void;
  seekTo(seconds: number): void;
}

export interface VideoSurfaceProps {
  ref?: Ref<VideoSurfaceHandle>;
  uri: string;
  isMuted: boolean;
  onPlayingChange?(isPlaying: boolean): void;
  onTimeChange?(seconds: number): void;
  onEnd(): void;
  onError(): void;
}

/** Each view fills its parent. */
export interface ViewerServices {
  /** Lets a long-press select the text of the image beneath it, with the system's handles and menu. */
  TextSelectionLayer: ComponentType<TextSelectionLayerProps>;
  /** Plays once from the time it mounts. Unmounting stops it and removes its temporary video. */
  LivePhotoPlayer: ComponentType<LivePhotoPlayerProps>;
  /** Starts playing when it mounts. Unmounting releases the player. */
  VideoSurface: ComponentType<VideoSurfaceProps>;
}
