import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui';
import type { AlbumOrigin } from '@/domain/albums/album';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';
import { FLOATING_SHADOW } from '@/theme/metrics';

/** The space that content leaves free for the capsule, above the tab bar's own clearance. */
export const CAPSULE_CLEARANCE = 48;

const ORIGINS: AlbumOrigin[] = ['system', 'user'];

interface OriginCapsuleProps {
  origin: AlbumOrigin;
  onChange(origin: AlbumOrigin): void;
}

export function OriginCapsule({ origin, onChange }: OriginCapsuleProps): ReactNode {
  const { t } = useLocale();
  return (
    <XStack position="absolute" alignSelf="center" bottom={useBottomClearance()}>
      <SegmentedControl
        shape="capsule"
        options={ORIGINS.map((value) => ({ value, title: t(`albums.origins.${value}`) }))}
        value={origin}
        onChange={onChange}
        borderWidth={1}
        borderColor="$background"
        boxShadow={FLOATING_SHADOW}
      />
    </XStack>
  );
}
