import { View } from '@tamagui/core';
import type { ReactNode } from 'react';

import { AssetImage } from '@/components/assets/AssetImage';
import { Icon, type IconName } from '@/components/ui';
import type { Album, DerivedAlbumId } from '@/domain/albums/album';

const DERIVED_ICONS: Partial<Record<string, IconName>> = {
  recents: 'time',
  favorites: 'heart',
  videos: 'videocam',
  screenshots: 'phone-portrait',
  livePhotos: 'radio-button-on',
} satisfies Record<DerivedAlbumId, IconName>;

interface AlbumCoverProps {
  album: Album;
  size: number;
  borderRadius: number;
}

export function AlbumCover({ album, size, borderRadius }: AlbumCoverProps): ReactNode {
  const frame = { width: size, height: size, borderRadius };
  const icon = DERIVED_ICONS[album.id];
  if (album.coverAssetId === null) {
    return (
      <View {...frame} alignItems="center" justifyContent="center" backgroundColor="$fill">
        <Icon name={icon ?? 'images-outline'} size={Math.max(22, size / 4)} color="$textHint" />
      </View>
    );
  }
  return (
    <View>
      <AssetImage assetId={album.coverAssetId} version={album.coverModifiedAt ?? 0} style={frame} />
      {/* Outlines a cover that has the colour of the screen, such as a screenshot. */}
      <View {...frame} position="absolute" borderWidth={1} borderColor="$text" opacity={0.08} />
      {icon && (
        <View
          position="absolute"
          left="$sm"
          bottom="$sm"
          width={28}
          height={28}
          alignItems="center"
          justifyContent="center"
          borderRadius="$full"
          backgroundColor="$overlay"
        >
          <Icon name={icon} size={15} color="$white" />
        </View>
      )}
    </View>
  );
}
