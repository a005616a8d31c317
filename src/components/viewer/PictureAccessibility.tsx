import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssetRef } from '@/domain/asset';
import { useAssetLabel } from '@/hooks/useAssetLabel';
import { useLocale } from '@/i18n/LocaleProvider';

interface PictureAccessibilityProps {
  asset: AssetRef;
  onActivate(): void;
}

/** What a screen reader focuses for the picture. Activating it does what a tap does. */
export function PictureAccessibility({ asset, onActivate }: PictureAccessibilityProps): ReactNode {
  const { t } = useLocale();
  const label = useAssetLabel(asset);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={[{ name: 'activate', label: t('viewer.toggleControls') }]}
      onAccessibilityAction={onActivate}
      style={StyleSheet.absoluteFill}
    />
  );
}
