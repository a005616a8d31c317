import type { XStackProps } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useAnalysisProgress } from '@/hooks/analysis/useAnalysisProgress';
import { useAction } from '@/hooks/useAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useLocale } from '@/i18n/LocaleProvider';

/** Says how much of the library is searchable by content, until analysis has finished. */
export function CoverageBanner(props: XStackProps): ReactNode {
  const { t } = useLocale();
  const { analysisQueue } = useRuntime();
  const runAction = useAction();
  const progress = useAnalysisProgress();
  if (!progress || progress.remainingCount === 0) return null;

  const { doneCount, totalCount, isPaused } = progress;
  const resumeAction = {
    title: t('search.resume'),
    onPress: () => runAction(() => analysisQueue.setPaused(false)),
  };
  return (
    <Banner
      {...props}
      icon="sparkles-outline"
      message={t(isPaused ? 'search.coveragePaused' : 'search.coverage', { doneCount, totalCount })}
      progress={doneCount / totalCount}
      action={isPaused ? resumeAction : undefined}
    />
  );
}
