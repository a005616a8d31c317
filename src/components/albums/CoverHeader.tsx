import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AssetImage } from '@/components/assets/AssetImage';
import { IconButton, Scrim, Text } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useFirstAssets } from '@/hooks/useAssetList';
import { useLibraryTotals } from '@/hooks/useAssetTotals';
import { useLocale } from '@/i18n/LocaleProvider';
import { THEMES } from '@/theme/colors';
import { SPACE } from '@/theme/metrics';

const CANDIDATE_COUNT = 24;
/** Holds the summary's height while it loads. */
const BLANK_LINE = '\u00A0';
/** The cover of an empty library, dark enough for white text in both themes. */
const BACKDROP_COLORS = [THEMES.light.accentText, THEMES.dark.accentTint] as const;

/** Keeps the title readable on a white photo, and grows with the text. */
const TITLE_SCRIM = {
  colors: ['rgba(0,0,0,0)', 'rgba(0,0,0,0.42)', 'rgba(0,0,0,0.72)'],
  locations: [0, 0.42, 1],
} as const;

interface CoverHeaderProps {
  height: number;
  /** Undefined while the albums load. */
  albumCount: number | undefined;
  /** Undefined when albums cannot be created. */
  onCreate?(): void;
}

export function CoverHeader({ height, albumCount, onCreate }: CoverHeaderProps): ReactNode {
  const { t } = useLocale();
  const topInset = useSafeAreaInsets().top;
  const photo = useCoverPhoto();
  const assetCount = useLibraryTotals().data?.assetCount;
  const summary =
    albumCount === undefined || assetCount === undefined
      ? BLANK_LINE
      : t('albums.summary', {
          albums: t('albums.albumCount', { count: albumCount }),
          items: t('common.itemCount', { count: assetCount }),
        });

  return (
    <YStack height={height} justifyContent="flex-end" backgroundColor={THEMES.dark.fill}>
      {assetCount === 0 && (
        <LinearGradient colors={BACKDROP_COLORS} style={StyleSheet.absoluteFill} />
      )}
      {photo && (
        <AssetImage
          assetId={photo.id}
          version={photo.modifiedAt}
          size="full"
          style={StyleSheet.absoluteFill}
        />
      )}
      {photo && <Scrim edge="top" height={topInset + SPACE.xxxl} />}
      <XStack position="relative" padding="$lg" paddingTop="$huge" gap="$md" alignItems="flex-end">
        {photo && <LinearGradient {...TITLE_SCRIM} style={StyleSheet.absoluteFill} />}
        <YStack position="relative" flex={1}>
          <Text role="heading" variant="display" color="$white">
            {t('common.tabs.albums')}
          </Text>
          <Text variant="label" weight={500} color="$white">
            {summary}
          </Text>
        </YStack>
        {onCreate && (
          <IconButton
            icon="add"
            label={t('albums.newAlbum')}
            color="$onAccent"
            backgroundColor="$accent"
            onPress={onCreate}
          />
        )}
      </XStack>
    </YStack>
  );
}

/** A recent photo that suits a wide frame, and a favourite where there is one. */
function useCoverPhoto(): AssetRef | undefined {
  const favorites = useFirstAssets({ isFavorite: true, isPending: false }, CANDIDATE_COUNT).data;
  const recents = useFirstAssets({ isPending: false }, CANDIDATE_COUNT).data;
  if (!favorites || !recents) return undefined;
  const photos = [...favorites, ...recents].filter(({ kind }) => ['photo', 'live'].includes(kind));
  // The newest of each list already covers Favorites or Recents, just beneath the header.
  const albumCoverIds = [favorites[0]?.id, recents[0]?.id];
  return (
    photos.find(({ id, width, height }) => width > height && !albumCoverIds.includes(id)) ??
    photos[0]
  );
}
