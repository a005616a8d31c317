import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { getAllAssetIds } from '@/database/assetListRepository';
import type { AssetFilter } from '@/domain/assetFilter';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';
import {
  clearSelection,
  setAssetsSelected,
  startSelection,
  useSelectionStore,
} from '@/store/selectionStore';

/** A header action that starts a selection. It then selects all of `filter`, or without one cancels. */
export function SelectButton({ filter }: { filter?: AssetFilter }): ReactNode {
  const { t } = useLocale();
  const { database } = useRuntime();
  const runAction = useAction();
  const isSelecting = useSelectionStore((selection) => selection.isActive);
  const style = { variant: 'link', size: 'small', marginRight: '$xs' } as const;

  if (!isSelecting) return <Button {...style} title={t('grid.select')} onPress={startSelection} />;
  if (!filter) return <Button {...style} title={t('common.cancel')} onPress={clearSelection} />;
  return (
    <Button
      {...style}
      title={t('grid.selectAll')}
      onPress={() =>
        runAction(async () => setAssetsSelected(await getAllAssetIds(database, filter), true))
      }
    />
  );
}
