import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { AssetImage } from '@/components/assets/AssetImage';
import { Badge, Button, ListGroup, ListRow, Sheet, Text } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useAssetAlbumTitles } from '@/hooks/albums/useAssetAlbumTitles';
import { useAssetRecognition } from '@/hooks/analysis/useAssetRecognition';
import { useLabelNames } from '@/hooks/search/useLabelNames';
import { useLocationText } from '@/hooks/viewer/useLocationText';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS } from '@/theme/metrics';

const MAX_LABEL_COUNT = 8;
const THUMBNAIL_STYLE = { width: 52, height: 52, borderRadius: RADIUS.md };

interface InfoSheetProps {
  asset: AssetRef;
  isOpen: boolean;
  onClose(): void;
}

export function InfoSheet({ asset, isOpen, onClose }: InfoSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('viewer.info')}
      footer={<Button variant="secondary" title={t('common.done')} onPress={onClose} />}
    >
      <AssetInfo asset={asset} />
    </Sheet>
  );
}

function AssetInfo({ asset }: { asset: AssetRef }): ReactNode {
  const { t, formatBytes, formatDate, formatDuration, formatTime } = useLocale();
  const { placeName, coordinates } = useLocationText(asset);
  // Sync reads an asset's size and location together, after listing it.
  const isLocationKnown = coordinates !== null || asset.fileSize !== null;
  const albumTitles = useAssetAlbumTitles(asset.id);
  const labelNames = useLabelNames(useAssetRecognition(asset.id)?.labels ?? []);
  const { width, height, duration } = asset;
  const megapixels = t('viewer.details.megapixels', { value: ((width * height) / 1e6).toFixed(1) });
  const hasDimensions = width > 0 && height > 0;

  return (
    <>
      <ListRow
        leading={
          <AssetImage assetId={asset.id} version={asset.modifiedAt} style={THUMBNAIL_STYLE} />
        }
        title={asset.filename}
        subtitle={[
          t(`common.kind.${asset.kind}`),
          ...(duration ? [formatDuration(duration)] : []),
        ].join(' · ')}
      />
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatDate(asset.day, 'weekdayDate')}
          value={formatTime(asset.createdAt)}
          subtitle={asset.hasCaptureTime ? undefined : t('viewer.details.estimatedDate')}
        />
        {isLocationKnown && (
          <ListRow
            icon="location-outline"
            title={placeName ?? coordinates ?? t('viewer.details.noLocation')}
            subtitle={(placeName && coordinates) ?? undefined}
          />
        )}
        <ListRow
          icon="resize-outline"
          title={hasDimensions ? `${width} × ${height}` : t('viewer.details.unknown')}
          value={hasDimensions ? megapixels : undefined}
        />
        <ListRow icon="document-outline" title={formatBytes(asset.fileSize)} />
      </ListGroup>
      <TagList title={t('viewer.details.albums')} tags={albumTitles} />
      <TagList title={t('viewer.details.labels')} tags={labelNames.slice(0, MAX_LABEL_COUNT)} />
    </>
  );
}

function TagList({ title, tags }: { title: string; tags: readonly string[] }): ReactNode {
  if (tags.length === 0) return null;
  return (
    <YStack gap="$sm" paddingTop="$xs">
      <Text role="heading" variant="label" weight={500} color="$textHint">
        {title}
      </Text>
      <XStack flexWrap="wrap" gap="$sm">
        {tags.map((tag, index) => (
          <Badge
            key={index}
            tone="neutral"
            title={tag}
            minHeight={28}
            maxWidth="100%"
            paddingHorizontal="$md"
          />
        ))}
      </XStack>
    </YStack>
  );
}
