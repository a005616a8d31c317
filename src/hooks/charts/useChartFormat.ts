import type { AssetKind, AssetTotals } from '@/domain/asset';
import type { Measure } from '@/domain/totalsBreakdown';
import { useLocale } from '@/i18n/LocaleProvider';
import { useColors } from '@/theme/useColors';

/** Stands for a size that is still being counted. */
const UNKNOWN_VALUE = '…';

interface ChartFormat {
  kindColors: Record<AssetKind, string>;
  formatValue(totals: AssetTotals): string;
}

export function useChartFormat(measure: Measure): ChartFormat {
  const { formatBytes, formatCount } = useLocale();
  const { chartPhoto, chartVideo, chartLive, chartScreenshot } = useColors();
  return {
    kindColors: {
      photo: chartPhoto,
      video: chartVideo,
      live: chartLive,
      screenshot: chartScreenshot,
    },
    formatValue({ assetCount, byteCount, unsizedCount }) {
      if (measure === 'assetCount') return formatCount(assetCount);
      return byteCount === 0 && unsizedCount > 0 ? UNKNOWN_VALUE : formatBytes(byteCount);
    },
  };
}
