import type { XStackProps } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useLibraryTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';

/** Says that a figure is incomplete while some file sizes are unknown. */
export function SizeCountingBanner(props: XStackProps): ReactNode {
  const { t } = useLocale();
  const count = useLibraryTotals().data?.unsizedCount ?? 0;
  return (
    count > 0 && (
      <Banner icon="hourglass-outline" message={t('cleanup.stillCounting', { count })} {...props} />
    )
  );
}
