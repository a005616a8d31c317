import { useMemo, useState, type ReactNode } from 'react';

import { Button, FloatingBar, Text } from '@/components/ui';
import type { Album } from '@/domain/albums/album';
import { useAction } from '@/hooks/useAction';
import { useGoBack } from '@/hooks/useGoBack';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import { useLocale } from '@/i18n/LocaleProvider';
import { addToAlbum } from '@/services/albums/albumEdits';
import { useSelectionStore } from '@/store/selectionStore';

import { AddToAlbumSheet } from './AddToAlbumSheet';

/** Adds the selection to `album`, or without one asks for a new album's name, and then goes back. */
export function ChoosePhotosBar({ album }: { album: Album | undefined }): ReactNode {
  const { t } = useLocale();
  const runtime = useRuntime();
  const runAction = useAction();
  const showToast = useToast();
  const goBack = useGoBack();
  const selectedIds = useSelectionStore((selection) => selection.assetIds);
  const assetIds = useMemo(() => [...selectedIds], [selectedIds]);
  const [isAdding, setIsAdding] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function addSelection(target: Album): Promise<void> {
    setIsAdding(true);
    const count = await addToAlbum(runtime, target, assetIds).finally(() => setIsAdding(false));
    goBack();
    showToast(t('albums.collection.added', { title: target.title, count }), {
      icon: 'albums-outline',
    });
  }

  return (
    <>
      <FloatingBar role="toolbar" paddingLeft="$xl" gap="$sm">
        <Text aria-live="polite" weight={600} numberOfLines={1} adjustsFontSizeToFit flex={1}>
          {t('grid.selectedCount', { count: assetIds.length })}
        </Text>
        <Button
          size="small"
          minWidth={96}
          title={t(album ? 'albums.add' : 'albums.next')}
          isDisabled={assetIds.length === 0}
          isLoading={isAdding}
          onPress={() =>
            album
              ? runAction(() => addSelection(album), t('albums.collection.failed'))
              : setIsSheetOpen(true)
          }
        />
      </FloatingBar>
      <AddToAlbumSheet
        isCreateOnly
        assetIds={assetIds}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onAdded={goBack}
      />
    </>
  );
}
