import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AssetRef } from '@/domain/asset';

import { AssetImage } from './AssetImage';

/** Fills its parent, which must clip it, with the whole photo over a blurred copy of itself. */
export function UncroppedImage({ asset }: { asset: AssetRef | undefined }): ReactNode {
  return (
    <>
      <AssetImage
        assetId={asset?.id}
        version={asset?.modifiedAt}
        blurRadius={30}
        style={styles.backdrop}
      />
      <AssetImage
        assetId={asset?.id}
        version={asset?.modifiedAt}
        size="full"
        contentFit="contain"
        style={styles.photo}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Oversized, because a blur fades out at its edges.
  backdrop: { position: 'absolute', inset: -60 },
  photo: { position: 'absolute', inset: 0, backgroundColor: 'transparent' },
});
