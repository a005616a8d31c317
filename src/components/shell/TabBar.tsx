import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { FloatingBar, Icon, Text, Touchable } from '@/components/ui';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSelectionStore } from '@/store/selectionStore';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

const TABS = [
  { name: 'index', icon: 'images' },
  { name: 'albums', icon: 'albums' },
  { name: 'cleanup', icon: 'sparkles' },
  { name: 'footprints', icon: 'map' },
  { name: 'discover', icon: 'compass' },
] as const;

/** Below this window width the active tab has room for its icon beside a short title only. */
const MIN_REGULAR_WIDTH = 350;
const MAX_SHORT_TITLE_LENGTH = 6;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const isSelecting = useSelectionStore((selection) => selection.isActive);
  if (isSelecting) return null;

  return (
    <FloatingBar role="tablist">
      {TABS.map(({ name, icon }) => {
        const route = state.routes.find((candidate) => candidate.name === name);
        if (!route) return null;
        const isActive = route === state.routes[state.index];
        const title = t(`common.tabs.${name}`);
        const hasRoomForIcon = !isNarrow || title.length <= MAX_SHORT_TITLE_LENGTH;
        return (
          <Touchable
            key={name}
            role="tab"
            label={title}
            isSelected={isActive}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            flexGrow={isActive ? 0 : 1}
            flexShrink={1}
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap={isNarrow ? 4 : 6}
            height={MIN_TOUCH_SIZE}
            minWidth={MIN_TOUCH_SIZE}
            paddingHorizontal={isActive ? (isNarrow ? '$sm' : 14) : 0}
            borderRadius="$full"
            backgroundColor={isActive ? '$accent' : 'transparent'}
          >
            {!isActive && <Icon name={`${icon}-outline`} color="$textSecondary" />}
            {isActive && hasRoomForIcon && (
              <Icon name={icon} size={isNarrow ? 18 : undefined} color="$onAccent" />
            )}
            {isActive && (
              <Text
                variant="label"
                weight={600}
                color="$onAccent"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={isNarrow ? 1 : ROW_LABEL_MAX_SCALE}
                flexShrink={1}
                style={{ fontSize: 14 }}
              >
                {title}
              </Text>
            )}
          </Touchable>
        );
      })}
    </FloatingBar>
  );
}
