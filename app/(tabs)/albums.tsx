import { useState, type ReactNode } from 'react';

import { AlbumBrowser } from '@/components/albums/AlbumBrowser';
import { NewAlbumSheet } from '@/components/albums/NewAlbumSheet';
import type { AlbumOrigin } from '@/domain/albums/album';
import { useStoredValue } from '@/hooks/useStoredValue';

export default function AlbumsScreen(): ReactNode {
  const [origin, setOrigin] = useStoredValue<AlbumOrigin>('albums.origin', 'system');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <AlbumBrowser
        origin={origin}
        onOriginChange={setOrigin}
        onCreate={() => setIsSheetOpen(true)}
      />
      <NewAlbumSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onCreate={() => setOrigin('user')}
      />
    </>
  );
}
