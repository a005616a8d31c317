import type { ReactNode } from 'react';

import { AnalysisProgressCard } from '@/components/analysis/AnalysisProgressCard';
import { LibraryScrollView } from '@/components/assets/LibraryScrollView';
import { CleanupRows } from '@/components/cleanup/CleanupRows';
import { ReclaimCard } from '@/components/cleanup/ReclaimCard';
import { ToolCards } from '@/components/cleanup/ToolCards';
import { Screen, TabHeader } from '@/components/ui';
import { useAnalysisProgress } from '@/hooks/analysis/useAnalysisProgress';
import { useLocale } from '@/i18n/LocaleProvider';

export default function CleanupScreen(): ReactNode {
  const { t } = useLocale();
  const isAnalyzing = Boolean(useAnalysisProgress()?.remainingCount);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.cleanup')} />
      <LibraryScrollView>
        {(totals) => (
          <>
            <ReclaimCard totals={totals} />
            {isAnalyzing && <AnalysisProgressCard />}
            <ToolCards totals={totals} />
            <CleanupRows />
            {!isAnalyzing && <AnalysisProgressCard />}
          </>
        )}
      </LibraryScrollView>
    </Screen>
  );
}
