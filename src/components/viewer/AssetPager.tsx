import { Fragment, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import type { AssetRef } from '@/domain/asset';
import type { Size } from '@/domain/geometry';
import { getRestingPage, resistOverscroll } from '@/domain/viewer/paging';
import { easeOut } from '@/theme/easing';

const SLOTS = [0, 1, 2];
const PAGE_GAP = 20;
const PAGE_TIMING = { duration: 280, easing: easeOut };
const ACTIVATION_DISTANCE = 10;

interface AssetPagerProps {
  assets: readonly AssetRef[];
  openIndex: number;
  viewport: Size;
  isEnabled: boolean;
  onOpen(assetId: string): void;
  renderPage(asset: AssetRef, isOpen: boolean): ReactNode;
}

/**
 * The carousel loops over three fixed slots, which show the open asset and its two neighbours.
 * Its data never changes, so a list that changes in the middle of a swipe cannot shift the pages.
 */
export function AssetPager({
  assets,
  openIndex,
  viewport,
  isEnabled,
  onOpen,
  renderPage,
}: AssetPagerProps): ReactNode {
  const scrollOffset = useSharedValue(0);
  // The carousel's unbounded page number at which the open asset is shown.
  const [openPage, setOpenPage] = useState(0);
  const pageWidth = viewport.width + PAGE_GAP;
  const first = openPage - openIndex;
  const last = first + assets.length - 1;

  // A looping carousel has no ends, and it turns back a long drag that ends without velocity.
  const configurePanGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture
        .maxPointers(1)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(() => {
          'worklet';
          const position = resistOverscroll(-scrollOffset.get() / pageWidth, { first, last });
          scrollOffset.set(-position * pageWidth);
        })
        .onEnd(({ velocityX }) => {
          'worklet';
          const position = -scrollOffset.get() / pageWidth;
          const page = getRestingPage(position, -velocityX / pageWidth, { first, last });
          scrollOffset.set(withTiming(-page * pageWidth, PAGE_TIMING));
        });
    },
    [scrollOffset, pageWidth, first, last],
  );

  function openNearestPage(progress: number): void {
    const page = Math.round(progress);
    const asset = assets[page - first];
    if (page === openPage || !asset) return;
    setOpenPage(page);
    onOpen(asset.id);
  }

  return (
    <Carousel
      loop
      data={SLOTS}
      style={{ width: pageWidth, height: viewport.height }}
      scrollOffsetValue={scrollOffset}
      scrollEnabled={isEnabled}
      onConfigurePanGesture={configurePanGesture}
      onProgressChange={openNearestPage}
      renderItem={({ item: slot }) => {
        const offset = getSlotOffset(slot, openPage);
        const asset = assets[openIndex + offset];
        return (
          <View style={{ ...viewport, overflow: 'hidden' }}>
            {asset && <Fragment key={asset.id}>{renderPage(asset, offset === 0)}</Fragment>}
          </View>
        );
      }}
    />
  );
}

/** -1, 0 or 1: the position of `slot` relative to the open page. */
function getSlotOffset(slot: number, openPage: number): number {
  const slotCount = SLOTS.length;
  return ((((slot - openPage + 1) % slotCount) + slotCount) % slotCount) - 1;
}
