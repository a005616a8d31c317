import { useMemo, useState, type ReactNode } from 'react';

import { AddToAlbumSheet } from '@/components/albums/AddToAlbumSheet';
import { FloatingBar, IconButton, Text } from '@/components/ui';
import type { PendingSource } from '@/domain/asset';
import { useSelectionActions } from '@/hooks/grid/useSelectionActions';
import { useLocale } from '@/i18n/LocaleProvider';
import { clearSelection, useSelectionStore } from '@/store/selectionStore';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

export function SelectionBar({ pendingSource }: { pendingSource: PendingSource }): ReactNode {
  const { t } = useLocale();
  const selectedIds = useSelectionStore((selection) => selection.assetIds);
  const assetIds = useMemo(() => [...selectedIds], [selectedIds]);
  const { areAllFavorite, areAllPending, toggleFavorite, togglePending } = useSelectionActions(
    assetIds,
    pendingSource,
  );
  const [isAlbumSheetOpen, setIsAlbumSheetOpen] = useState(false);
  const isEmpty = assetIds.length === 0;

  return (
    <>
      <FloatingBar role="toolbar">
        <IconButton icon="close" label={t('grid.cancelSelection')} onPress={clearSelection} />
        <Text
          aria-live="polite"
          weight={600}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
          flex={1}
        >
          {t('grid.selectedCount', { count: assetIds.length })}
        </Text>
        <IconButton
          icon="albums-outline"
          label={t('grid.addToAlbum')}
          isDisabled={isEmpty}
          onPress={() => setIsAlbumSheetOpen(true)}
        />
        <IconButton
          icon={areAllFavorite ? 'heart-dislike-outline' : 'heart-outline'}
          label={t(areAllFavorite ? 'grid.unfavorite' : 'grid.favorite')}
          isDisabled={isEmpty}
          onPress={toggleFavorite}
        />
        <IconButton
          icon={areAllPending ? 'arrow-undo-outline' : 'trash-outline'}
          label={t(areAllPending ? 'grid.restore' : 'grid.queue')}
          color="$onAccent"
          iconSize={22}
          backgroundColor="$accent"
          marginLeft="$xs"
          isDisabled={isEmpty}
          onPress={togglePending}
        />
      </FloatingBar>
      <AddToAlbumSheet
        assetIds={assetIds}
        isOpen={isAlbumSheetOpen}
        onClose={() => setIsAlbumSheetOpen(false)}
        onAdded={clearSelection}
      />
    </>
  );
}
