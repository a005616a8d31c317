import { YStack } from '@tamagui/stacks';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Button, Icon, Text } from '@/components/ui';
import type { Size } from '@/domain/geometry';
import { useLocale } from '@/i18n/LocaleProvider';
import { useColors } from '@/theme/useColors';

import { HALO_COLOR } from './overlayColors';

export function ThirdsGrid({ size }: { size: Size }): ReactNode {
  const { white } = useColors();
  const { width, height } = size;
  const path = [1 / 3, 2 / 3]
    .map((third) => `M${width * third} 0V${height}M0 ${height * third}H${width}`)
    .join('');
  return (
    <View style={styles.layer}>
      <Svg width={width} height={height}>
        <Path d={path} stroke={HALO_COLOR} strokeWidth={1.5} opacity={0.35} />
        <Path d={path} stroke={white} strokeWidth={0.5} opacity={0.6} />
      </Svg>
    </View>
  );
}

export function ShutterBlink({ isCapturing }: { isCapturing: boolean }): ReactNode {
  const { black } = useColors();
  const opacity = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    if (!isCapturing) return;
    opacity.set(withSequence(withTiming(1, { duration: 50 }), withTiming(0, { duration: 200 })));
  }, [isCapturing, opacity]);
  return <Animated.View style={[styles.layer, { backgroundColor: black }, style]} />;
}

interface PreviewCoverProps {
  hasFailed: boolean;
  onRetry(): void;
}

/** Covers the preview while the camera starts, and when it has failed to. */
export function PreviewCover({ hasFailed, onRetry }: PreviewCoverProps): ReactNode {
  const { t } = useLocale();
  const { textHint } = useColors();
  return (
    <YStack
      position="absolute"
      width="100%"
      height="100%"
      padding="$xxl"
      gap="$sm"
      alignItems="center"
      justifyContent="center"
      backgroundColor="$background"
    >
      {hasFailed ? (
        <>
          <Icon name="alert-circle-outline" size={36} color="$accent" />
          <Text role="heading" variant="heading" textAlign="center">
            {t('camera.failed.title')}
          </Text>
          <Text color="$textHint" textAlign="center">
            {t('camera.failed.message')}
          </Text>
          <Button
            size="small"
            title={t('common.retry')}
            onPress={onRetry}
            minWidth={140}
            marginTop="$sm"
          />
        </>
      ) : (
        <>
          <ActivityIndicator color={textHint} />
          <Text variant="label" color="$textHint">
            {t('camera.starting')}
          </Text>
        </>
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
