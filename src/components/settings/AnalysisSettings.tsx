import { useState, type ReactNode } from 'react';

import { AnalysisProgressCard } from '@/components/analysis/AnalysisProgressCard';
import { ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useAnalysisProgress } from '@/hooks/analysis/useAnalysisProgress';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

export function AnalysisSettings(): ReactNode {
  const { t } = useLocale();
  const { analysisQueue } = useRuntime();
  const runAction = useAction();
  const progress = useAnalysisProgress();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AnalysisProgressCard />
      <ListGroup>
        {progress?.remainingCount === 0 && progress.totalCount > 0 && (
          <ListRow icon="checkmark-circle-outline" title={t('settings.analysisDone')} />
        )}
        <ListRow
          icon="refresh-outline"
          title={t('settings.reanalyze')}
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('settings.reanalyzeTitle')}
        message={t('settings.reanalyzeMessage')}
        confirmTitle={t('settings.reanalyze')}
        onConfirm={() => {
          setIsConfirming(false);
          runAction(() => analysisQueue.reanalyzeAll());
        }}
      />
    </>
  );
}
