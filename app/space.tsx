import type { ReactNode } from 'react';

import { LibraryScrollView } from '@/components/assets/LibraryScrollView';
import { LibraryCharts } from '@/components/charts/LibraryCharts';
import { LargestAssets } from '@/components/cleanup/LargestAssets';
import { SizeCountingBanner } from '@/components/cleanup/SizeCountingBanner';
import { Screen, ScreenHeader } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';

export default function SpaceScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <ScreenHeader title={t('home.space')} />
      <LibraryScrollView>
        {() => (
          <>
            <SizeCountingBanner />
            <LibraryCharts measure="byteCount" />
            <LargestAssets />
          </>
        )}
      </LibraryScrollView>
    </Screen>
  );
}
