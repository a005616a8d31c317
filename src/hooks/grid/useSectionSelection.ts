import type { GridSection } from '@/domain/grid/gridLayout';
import { getFilterTopics } from '@/hooks/getFilterTopics';
import { useAction } from '@/hooks/useAction';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { setAssetsSelected, useSelectionStore } from '@/store/selectionStore';

import { useGridContext } from './useGridContext';

interface SectionSelection {
  isSelecting: boolean;
  /** True when every asset of the section is selected. */
  isSelected: boolean;
  toggleSection(): void;
}

export function useSectionSelection(section: GridSection): SectionSelection {
  const { filter, loadAssetIds } = useGridContext();
  const runAction = useAction();
  const isSelecting = useSelectionStore((selection) => selection.isActive);
  const { data: sectionIds } = useDatabaseQuery({
    queryKey: ['sectionAssetIds', filter, section],
    topics: getFilterTopics(filter),
    load: () => loadAssetIds(section),
    isEnabled: isSelecting,
  });
  const isSelected = useSelectionStore(
    ({ assetIds }) => sectionIds?.every((id) => assetIds.has(id)) ?? false,
  );
  return {
    isSelecting,
    isSelected,
    toggleSection: () =>
      runAction(async () => setAssetsSelected(await loadAssetIds(section), !isSelected)),
  };
}
