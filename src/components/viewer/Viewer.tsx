import { View } from '@tamagui/core';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { StatusBar } from 'expo-status-bar';

import { ErrorState, Screen, ScreenHeader } from '@/components/ui';
import type { AssetFilter } from '@/domain/assetFilter';
import type { Size } from '@/domain/geometry';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused';
import { useViewerSequence } from '@/hooks/viewer/useViewerSequence';
import { useLocale } from '@/i18n/LocaleProvider';

import { ViewerContent } from './ViewerContent';

interface ViewerProps {
  filter: AssetFilter;
  initialAssetId: string;
}

export function Viewer({ filter, initialAssetId }: ViewerProps): ReactNode {
  const { t } = useLocale();
  const goBack = useGoBack();
  const isFocused = useIsScreenFocused();
  const sequence = useViewerSequence(filter, initialAssetId);
  const asset = sequence.assets[sequence.openIndex];
  // On Android the window's size can leave out the system bars, so the measured size replaces it.
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>({ width, height });

  useEffect(() => {
    if (sequence.isEmpty) goBack();
  }, [sequence.isEmpty, goBack]);

  return (
    <View
      testID="viewer"
      flex={1}
      overflow="hidden"
      backgroundColor="$black"
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setViewport({ width: layout.width, height: layout.height });
      }}
    >
      {isFocused && <StatusBar style="light" />}
      {asset ? (
        <ViewerContent asset={asset} sequence={sequence} viewport={viewport} onClose={goBack} />
      ) : (
        <Screen backgroundColor="$black">
          <ScreenHeader title="" />
          {sequence.isError && <ErrorState onRetry={sequence.reload} />}
          {!sequence.isError && !sequence.isEmpty && (
            <ActivityIndicator aria-label={t('common.loading')} color="white" style={{ flex: 1 }} />
          )}
        </Screen>
      )}
    </View>
  );
}
