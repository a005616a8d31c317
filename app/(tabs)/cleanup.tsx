import type { ReactNode } from 'react';

import { AnalysisProgressCard } from '@/components/analysis/AnalysisProgressCard';
import { LibraryScrollView } from '@/components/assets/LibraryScrollView';
import { CleanupRows } from '@/components/cleanup/CleanupRows';
import { ReclaimCard } from '@/components/cleanup/ReclaimCard';
import { ToolCards } from '@/components/cleanup/ToolCards';
import { Screen, TabHeader } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';

export default function CleanupScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.cleanup')} />
      <LibraryScrollView>
        {(totals) => (
          <>
            <ReclaimCard totals={totals} />
            <ToolCards totals={totals} />
            <CleanupRows />
            <AnalysisProgressCard />
          </>
        )}
      </LibraryScrollView>
    </Screen>
  );
}
