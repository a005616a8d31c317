import type { ComponentProps, ReactNode } from 'react';

import { AssetImage } from '@/components/assets/AssetImage';
import type { DayRange } from '@/domain/day';
import { useCoverAsset } from '@/hooks/places/usePlaceQueries';

interface CoverImageProps extends Pick<
  ComponentProps<typeof AssetImage>,
  'size' | 'style' | 'onDisplay'
> {
  geoKey: string;
  range?: DayRange;
}

/** The picture that stands for a pin, a place or a trip. */
export function CoverImage({ geoKey, range, ...imageProps }: CoverImageProps): ReactNode {
  const asset = useCoverAsset(geoKey, range);
  return <AssetImage assetId={asset?.id} version={asset?.modifiedAt} {...imageProps} />;
}
