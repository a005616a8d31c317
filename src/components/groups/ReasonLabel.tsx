import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import type { Reason } from '@/domain/culling/verdict';
import { useLocale } from '@/i18n/LocaleProvider';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

interface ReasonLabelProps {
  reasons: readonly Reason[];
  score?: number | null;
  numberOfLines?: number;
}

/** A score and its reasons, as in "58 Blurry". */
export function ReasonLabel({ reasons, score = null, numberOfLines }: ReasonLabelProps): ReactNode {
  const { t } = useLocale();
  return (
    <Text
      variant="caption"
      color="$textHint"
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
    >
      {score !== null && (
        <Text variant="label" weight={700} maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}>
          {score}{' '}
        </Text>
      )}
      {reasons.map((reason) => t(`similar.reason.${reason}`)).join(' · ')}
    </Text>
  );
}
