import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';
import type { Verdict } from '@/domain/culling/verdict';
import { useLocale } from '@/i18n/LocaleProvider';

const TONES = { pick: 'pick', alternate: 'alternate', delete: 'danger' } as const;

interface VerdictBadgeProps {
  verdict: Verdict;
  score?: number | null;
  /** Replaces the verdict's name. */
  title?: string;
}

/** Sits in the top left corner of a picture. */
export function VerdictBadge({ verdict, score = null, title }: VerdictBadgeProps): ReactNode {
  const { t } = useLocale();
  const name = title ?? t(`similar.verdict.${verdict}`);
  return (
    <Badge
      title={score === null ? name : `${name} · ${score}`}
      tone={TONES[verdict]}
      position="absolute"
      top={6}
      left={6}
      maxWidth="90%"
    />
  );
}
