import { Fragment, useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import type { AssetRef } from '@/domain/asset';
import type { Size } from '@/domain/geometry';

const SLOTS = [0, 1, 2];
const PAGE_GAP = 20;
const PAGE_ANIMATION = { type: 'timing', duration: 280, easing: Easing.out(Easing.cubic) } as const;
const ACTIVATION_DISTANCE = 10;
const UNREACHABLE_DISTANCE = 100_000;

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
  const carouselRef = useRef<CarouselRef>(null);
  // The carousel's unbounded page number at which the open asset is shown.
  const [openPage, setOpenPage] = useState(0);
  const hasPrevious = openIndex > 0;
  const hasNext = openIndex < assets.length - 1;

  const configurePanGesture = useCallback(
    (gesture: CarouselPanGesture) => {
      gesture
        .maxPointers(1)
        .activeOffsetX([
          hasNext ? -ACTIVATION_DISTANCE : -UNREACHABLE_DISTANCE,
          hasPrevious ? ACTIVATION_DISTANCE : UNREACHABLE_DISTANCE,
        ]);
    },
    [hasPrevious, hasNext],
  );

  function openNearestPage(progress: number): void {
    const page = Math.round(progress);
    const asset = assets[openIndex + page - openPage];
    if (page === openPage || !asset) return;
    setOpenPage(page);
    onOpen(asset.id);
  }

  /** A drag that reverses at an end of the list can come to rest on an empty slot. */
  function leaveEmptySlot(slot: number): void {
    if (assets[openIndex + getSlotOffset(slot, openPage)]) return;
    carouselRef.current?.scrollTo({ index: getSlot(openPage) });
  }

  return (
    <Carousel
      ref={carouselRef}
      loop
      data={SLOTS}
      style={{ width: viewport.width + PAGE_GAP, height: viewport.height }}
      animation={PAGE_ANIMATION}
      scrollEnabled={isEnabled}
      onConfigurePanGesture={configurePanGesture}
      onProgressChange={openNearestPage}
      onSnapToItem={leaveEmptySlot}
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

function getSlot(page: number): number {
  return ((page % SLOTS.length) + SLOTS.length) % SLOTS.length;
}

/** -1, 0 or 1: the position of `slot` relative to the open page. */
function getSlotOffset(slot: number, openPage: number): number {
  return getSlot(slot - openPage + 1) - 1;
}
