import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui';
import type { AssetFilter } from '@/domain/assetFilter';
import { useAssetTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';

import { SelectButton } from './SelectButton';

/** A screen header with a list's count and size, and the button that starts a selection. */
export function AssetListHeader({
  title,
  filter,
}: {
  title: string;
  filter: AssetFilter;
}): ReactNode {
  const { formatItemsAndSize } = useLocale();
  const { data: totals } = useAssetTotals(filter);
  if (!totals || totals.assetCount === 0) return <ScreenHeader title={title} />;
  return (
    <ScreenHeader
      title={title}
      subtitle={formatItemsAndSize(totals)}
      actions={<SelectButton filter={filter} />}
    />
  );
}
