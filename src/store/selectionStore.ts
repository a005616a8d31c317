import { create } from 'zustand';

export interface DragRange {
  firstIndex: number;
  lastIndex: number;
}

interface Selection {
  isActive: boolean;
  assetIds: ReadonlySet<string>;
  /** List indexes under a drag that is in progress. They join `assetIds` when it ends. */
  dragRange: DragRange | null;
}

const NO_SELECTION: Selection = { isActive: false, assetIds: new Set(), dragRange: null };

/** The selection of the focused grid, which clears it when it loses focus. */
export const useSelectionStore = create<Selection>(() => NO_SELECTION);

export function startSelection(): void {
  useSelectionStore.setState({ isActive: true });
}

export function clearSelection(): void {
  useSelectionStore.setState(NO_SELECTION);
}

export function setAssetsSelected(changedIds: readonly string[], isSelected: boolean): void {
  const assetIds = new Set(useSelectionStore.getState().assetIds);
  changedIds.forEach((id) => (isSelected ? assetIds.add(id) : assetIds.delete(id)));
  useSelectionStore.setState({ isActive: true, assetIds });
}

export function setDragRange(dragRange: DragRange | null): void {
  useSelectionStore.setState({ dragRange });
}
