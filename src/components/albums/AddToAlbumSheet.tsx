import type { ReactNode } from 'react';

interface AddToAlbumSheetProps {
  assetIds: readonly string[];
  isOpen: boolean;
  onClose(): void;
  /** Called after the assets have been added. */
  onAdded?(): void;
}

export function AddToAlbumSheet(_props: AddToAlbumSheetProps): ReactNode {
  return null;
}
