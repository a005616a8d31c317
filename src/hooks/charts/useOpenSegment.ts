import type { AssetKind } from '@/domain/asset';
import { getDayRange } from '@/domain/day';
import type { Measure } from '@/domain/totalsBreakdown';
import { useAssetNavigation } from '@/hooks/useAssetNavigation';
import { useLocale } from '@/i18n/LocaleProvider';

/** Returns the function that lists a chart segment's assets, by size when the chart shows sizes. */
export function useOpenSegment(
  measure: Measure,
): (segment: { kind?: AssetKind; year?: string }) => void {
  const { t } = useLocale();
  const { openAssetList } = useAssetNavigation();
  return ({ kind, year }) =>
    openAssetList(
      {
        kind,
        ...(year && getDayRange(year)),
        order: measure === 'byteCount' ? 'largest' : 'newest',
      },
      [kind && t(`common.kinds.${kind}`), year].filter(Boolean).join(' · '),
    );
}
