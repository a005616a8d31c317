import type { ReactNode } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';

const ROWS = [
  { verdict: 'pick', icon: 'ribbon-outline', iconColor: '$accentText' },
  { verdict: 'alternate', icon: 'copy-outline', iconColor: '$textSecondary' },
  { verdict: 'delete', icon: 'trash-outline', iconColor: '$dangerText' },
] as const;

/** Explains the three verdicts before there are results. */
export function VerdictLegend(): ReactNode {
  const { t } = useLocale();
  return (
    <ListGroup>
      {ROWS.map(({ verdict, ...iconProps }) => (
        <ListRow
          key={verdict}
          {...iconProps}
          title={t(`similar.verdict.${verdict}`)}
          subtitle={t(`culling.legend.${verdict}`)}
        />
      ))}
    </ListGroup>
  );
}
