import type { AssetKind, AssetTotals } from '@/domain/asset';
import type { Measure } from '@/domain/totalsBreakdown';
import { useLocale } from '@/i18n/LocaleProvider';
import { useColors } from '@/theme/useColors';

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
    formatValue: (totals) => (measure === 'byteCount' ? formatBytes : formatCount)(totals[measure]),
  };
}
