import type { AssetRef } from '@/domain/asset';
import { useLocale } from '@/i18n/LocaleProvider';

/** What a screen reader says for an asset, such as "Video, May 1, 2026, 10:00, Favorite". */
export function useAssetLabel(asset: AssetRef | undefined): string | undefined {
  const { t, formatDate, formatTime } = useLocale();
  if (!asset) return undefined;
  const parts = [
    t(`common.kind.${asset.kind}`),
    formatDate(asset.day, 'shortDate'),
    formatTime(asset.createdAt),
  ];
  if (asset.isFavorite) parts.push(t('grid.favorite'));
  if (asset.isPending) parts.push(t('grid.pendingMark'));
  return parts.join(', ');
}
