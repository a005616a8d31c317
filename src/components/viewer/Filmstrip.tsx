import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AssetImage } from '@/components/assets/AssetImage';
import { Icon, Touchable } from '@/components/ui';
import type { AssetRef } from '@/domain/asset';
import { useAssetLabel } from '@/hooks/useAssetLabel';
import { useIsAfterFirstFrame } from '@/hooks/viewer/useIsAfterFirstFrame';
import { useScrubGesture } from '@/hooks/viewer/useScrubGesture';
import type { ViewerSequence } from '@/hooks/viewer/useViewerSequence';
import { easeOut } from '@/theme/easing';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { FILMSTRIP_HEIGHT } from './viewerState';

const FRAME_WIDTH = MIN_TOUCH_SIZE;
/** The extra space on each side of the open asset's frame. */
const OPEN_FRAME_GAP = 6;
const SLIDE_TIMING = { duration: 160, easing: easeOut };

/** The open asset's neighbours, centred on it. A tap opens one and a drag moves through the list. */
export function Filmstrip({
  sequence,
  width,
}: {
  sequence: ViewerSequence;
  width: number;
}): ReactNode {
  const { assets, openIndex, openAsset, moveBy } = sequence;
  const gesture = useScrubGesture(FRAME_WIDTH, moveBy);
  // The neighbours' frames mount after the open photo has been drawn.
  const maxOffset = useIsAfterFirstFrame() ? Math.ceil(width / 2 / FRAME_WIDTH) + 1 : 0;
  return (
    <GestureDetector gesture={gesture}>
      <View testID="filmstrip" collapsable={false} style={styles.strip}>
        {assets.map(
          (asset, index) =>
            Math.abs(index - openIndex) <= maxOffset && (
              <Frame key={asset.id} asset={asset} offset={index - openIndex} onOpen={openAsset} />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

interface FrameProps {
  asset: AssetRef;
  /** Positions from the open asset. */
  offset: number;
  onOpen(assetId: string): void;
}

const Frame = memo(function Frame({ asset, offset, onOpen }: FrameProps): ReactNode {
  const translateX = offset * FRAME_WIDTH + Math.sign(offset) * OPEN_FRAME_GAP;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(translateX, SLIDE_TIMING) }],
  }));
  return (
    <Animated.View style={[styles.frame, slideStyle]}>
      <FrameButton asset={asset} isOpen={offset === 0} onOpen={onOpen} />
    </Animated.View>
  );
});

interface FrameButtonProps extends Omit<FrameProps, 'offset'> {
  isOpen: boolean;
}

/** Apart from `Frame`, because a swipe changes every offset but only two values of `isOpen`. */
const FrameButton = memo(function FrameButton({
  asset,
  isOpen,
  onOpen,
}: FrameButtonProps): ReactNode {
  const label = useAssetLabel(asset);
  return (
    <Touchable
      testID={`filmstrip-${asset.id}`}
      label={label}
      isSelected={isOpen}
      width={FRAME_WIDTH}
      height={MIN_TOUCH_SIZE}
      alignItems="center"
      justifyContent="center"
      onPress={() => onOpen(asset.id)}
    >
      <AssetImage
        assetId={asset.id}
        version={asset.modifiedAt}
        style={[styles.thumbnail, isOpen && styles.openThumbnail, asset.isPending && styles.dimmed]}
      />
      {asset.isPending && <Icon name="trash" size={14} color="$dangerText" />}
      {!asset.isPending && asset.mediaType === 'video' && (
        <Icon name="play" size={14} color="$white" />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  strip: { height: FILMSTRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute' },
  thumbnail: {
    position: 'absolute',
    width: FRAME_WIDTH - 3,
    height: FRAME_WIDTH - 3,
    borderRadius: 6,
  },
  openThumbnail: {
    width: FRAME_WIDTH + 4,
    height: FRAME_WIDTH + 4,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: 'white',
  },
  dimmed: { opacity: 0.45 },
});
