import type { ReactNode } from 'react';

import { AssetGrid } from '@/components/assets/AssetGrid';
import { SelectButton } from '@/components/assets/SelectButton';
import { IconButton, ScreenHeader, SegmentedControl } from '@/components/ui';
import { DISPLAY_MODES, getAlbumFilter, type Album, type DisplayMode } from '@/domain/albums/album';
import type { GridMode } from '@/domain/grid/gridMetrics';
import { useAlbumNavigation } from '@/hooks/albums/useAlbumNavigation';
import { useAlbumPref } from '@/hooks/albums/useAlbumPref';
import { useServices } from '@/hooks/useServices';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSelectionStore } from '@/store/selectionStore';

import { EmptyAlbumState } from './AlbumStates';

const GRID_MODES: Record<DisplayMode, GridMode> = {
  grid: 'flat',
  list: 'list',
  journal: 'journal',
};

export function AlbumView({ album }: { album: Album }): ReactNode {
  const { t } = useLocale();
  const [albumPref, setDisplayMode] = useAlbumPref(album.id);
  const displayMode = albumPref?.displayMode;
  const hasAssets = album.assetCount > 0;

  return (
    <>
      <ScreenHeader
        title={album.title}
        subtitle={t('common.itemCount', { count: album.assetCount })}
        actions={
          hasAssets && (
            <>
              <AddPhotosButton album={album} />
              <SelectButton />
            </>
          )
        }
      />
      {displayMode && hasAssets && (
        <SegmentedControl
          options={DISPLAY_MODES.map((value) => ({
            value,
            title: t(`albums.displayModes.${value}`),
          }))}
          value={displayMode}
          onChange={setDisplayMode}
          marginHorizontal="$lg"
          marginTop="$xs"
          marginBottom="$sm"
        />
      )}
      {displayMode && (
        <AssetGrid
          filter={getAlbumFilter(album.id)}
          mode={GRID_MODES[displayMode]}
          empty={<EmptyAlbumState album={album} />}
        />
      )}
    </>
  );
}

/** Not offered for a directory album, where adding moves files and starts from a selection. */
function AddPhotosButton({ album }: { album: Album }): ReactNode {
  const { t } = useLocale();
  const { choosePhotos } = useAlbumNavigation();
  const { albumModel } = useServices().photoLibrary;
  const isSelecting = useSelectionStore((selection) => selection.isActive);
  if (album.origin !== 'user' || albumModel !== 'collection' || isSelecting) return null;
  return (
    <IconButton
      icon="add"
      color="$accentText"
      label={t('albums.choosePhotos')}
      onPress={() => choosePhotos(album.id)}
    />
  );
}
