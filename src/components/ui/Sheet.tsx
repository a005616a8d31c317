import { Theme, useThemeName, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { useEffect, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useFloatingBarOffset } from '@/hooks/useBottomClearance';
import { useLocale } from '@/i18n/LocaleProvider';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';

const SLIDE_DURATION_MS = 220;
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Scrolls when it is taller than the screen. */
  children?: ReactNode;
  /** Stays visible beneath the children. */
  footer?: ReactNode;
  /** Set when the children bring their own list, which reaches the bottom edge and pads its end. */
  isScrollDisabled?: boolean;
}

export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen) return;
    const timer = setTimeout(() => setIsMounted(false), SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <SheetContent {...props} />
        <DoubleTapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetContent({
  isOpen,
  onClose,
  title,
  children,
  footer,
  isScrollDisabled,
}: SheetProps): ReactNode {
  const { t } = useLocale();
  const colors = useColors();
  const themeName = useThemeName();
  const { height } = useWindowDimensions();
  const marginTop = useSafeAreaInsets().top + SPACE.xxl;
  const bottomOffset = useFloatingBarOffset();
  const paddingBottom = isScrollDisabled ? 0 : bottomOffset;
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isOpen ? 1 : 0, { duration: SLIDE_DURATION_MS }));
    if (isOpen) dragDistance.set(0);
  }, [isOpen, progress, dragDistance]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragDistance.set(withTiming(0, { duration: SLIDE_DURATION_MS }));
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragDistance.get() }],
  }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.container, !isOpen && styles.closing]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        style={[
          styles.panel,
          { backgroundColor: colors.surface, marginTop, paddingBottom },
          panelStyle,
        ]}
      >
        <Theme name={themeName} forceClassName>
          <GestureDetector gesture={dragGesture}>
            <Animated.View style={styles.header}>
              <View
                width={40}
                height={5}
                alignSelf="center"
                borderRadius="$full"
                backgroundColor="$textHint"
                opacity={0.35}
              />
              <Text role="heading" variant="title">
                {title}
              </Text>
            </Animated.View>
          </GestureDetector>
          {isScrollDisabled ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && (
            <YStack gap="$xs" paddingTop="$lg" paddingHorizontal="$xl">
              {footer}
            </YStack>
          )}
        </Theme>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  closing: { pointerEvents: 'none' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.hero, borderTopRightRadius: RADIUS.hero },
  header: { gap: SPACE.lg, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xl },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.xl },
});
