import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';
import { clearSelection, startSelection, useSelectionStore } from '@/store/selectionStore';

/** A header action that starts or ends the selection in the screen's grid. */
export function SelectButton(): ReactNode {
  const { t } = useLocale();
  const isSelecting = useSelectionStore((selection) => selection.isActive);
  return (
    <Button
      variant="link"
      size="small"
      title={t(isSelecting ? 'common.cancel' : 'grid.select')}
      onPress={isSelecting ? clearSelection : startSelection}
    />
  );
}
