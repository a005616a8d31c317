import { Theme } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { Toast, ToastViewport, useToastState } from '@tamagui/toast';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFloatingBarClearance } from '@/hooks/useBottomClearance';
import type { ToastOptions } from '@/hooks/useToast';
import { FLOATING_SHADOW, SPACE } from '@/theme/metrics';

export function ToastHost(): ReactNode {
  const toast = useToastState();
  const [dismissedId, setDismissedId] = useState<string>();
  const bottom = useFloatingBarClearance();
  const { icon, action }: ToastOptions = toast?.customData ?? {};

  // The library's own timer outlives a replaced toast, and would close its successor early.
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setDismissedId(toast.id), toast.duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <>
      {toast && toast.id !== dismissedId && (
        <Toast
          key={toast.id}
          unstyled
          duration={Infinity}
          transition="quick"
          enterStyle={{ opacity: 0 }}
          opacity={1}
        >
          <Theme name="dark">
            <XStack
              minHeight={48}
              paddingLeft="$lg"
              paddingRight={action ? '$sm' : '$lg'}
              gap="$sm"
              alignItems="center"
              borderRadius="$hero"
              borderWidth={1}
              borderColor="$fill"
              backgroundColor="$surface"
              boxShadow={FLOATING_SHADOW}
            >
              {icon && <Icon name={icon} size={18} />}
              <Text
                variant="label"
                weight={500}
                flexShrink={1}
                style={{ paddingVertical: SPACE.sm }}
              >
                {toast.title}
              </Text>
              {action && (
                <Button
                  variant="link"
                  size="small"
                  title={action.title}
                  onPress={() => {
                    setDismissedId(toast.id);
                    action.onPress();
                  }}
                />
              )}
            </XStack>
          </Theme>
        </Toast>
      )}
      <ToastViewport bottom={bottom} left={SPACE.lg} right={SPACE.lg} alignItems="center" />
    </>
  );
}
