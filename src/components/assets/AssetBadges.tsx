import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Scrim, Text } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useLocale } from '@/i18n/LocaleProvider';
import { useColors } from '@/theme/useColors';

interface AssetBadgesProps {
  asset: AssetRef;
  /** Distance from the picture's edges. */
  inset?: number;
}

/** The marks over a thumbnail: favourite, duration or Live, and pending deletion. */
export function AssetBadges({ asset, inset = 5 }: AssetBadgesProps): ReactNode {
  const { formatDuration } = useLocale();
  const { danger } = useColors();
  const { isFavorite, isPending, mediaType, duration } = asset;
  if (!isFavorite && !isPending && mediaType === 'photo') return null;
  return (
    <View style={[styles.overlay, isPending && styles.dimmed]}>
      {(isFavorite || mediaType !== 'photo') && <Scrim height={36} />}
      {isPending && (
        <View
          testID="pending-badge"
          style={[styles.pendingBadge, { top: inset, right: inset, backgroundColor: danger }]}
        >
          <Icon name="trash" size={13} color="$white" />
        </View>
      )}
      <View style={[styles.footer, { margin: inset }]}>
        <View>{isFavorite && <Icon name="heart" size={15} color="$white" />}</View>
        {mediaType === 'live' && <Icon name="radio-button-on" size={15} color="$white" />}
        {mediaType === 'video' && (
          <Text variant="caption" weight={600} color="$white" maxFontSizeMultiplier={1.2}>
            {formatDuration(duration ?? 0)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
  dimmed: { backgroundColor: 'rgba(0,0,0,0.5)' },
  pendingBadge: {
    position: 'absolute',
    width: 22,
    height: 22,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
