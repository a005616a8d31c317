import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';

import { Chip } from '@/components/ui';
import { SHOOTING_STYLES, type ShootingStyle } from '@/domain/camera/shootingStyle';
import { useLocale } from '@/i18n/LocaleProvider';
import { SCREEN_GUTTER, SPACE } from '@/theme/metrics';

interface StyleChipsProps {
  selectedStyle: ShootingStyle;
  onSelect(style: ShootingStyle): void;
}

/** Keeps the selected chip in the middle, where the row allows. */
export function StyleChips({ selectedStyle, onSelect }: StyleChipsProps): ReactNode {
  const { t } = useLocale();
  const { width: screenWidth } = useWindowDimensions();
  const scrollView = useRef<ScrollView>(null);
  const layouts = useRef(new Map<ShootingStyle, LayoutRectangle>());

  function centerChip(style: ShootingStyle, animated: boolean): void {
    const layout = layouts.current.get(style);
    if (!layout) return;
    const x = Math.max(0, layout.x + (layout.width - screenWidth) / 2);
    scrollView.current?.scrollTo({ x, animated });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginTop: SPACE.xs }}
      contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: SCREEN_GUTTER }}
    >
      {SHOOTING_STYLES.map((style) => (
        <View
          key={style}
          onLayout={({ nativeEvent }) => {
            layouts.current.set(style, nativeEvent.layout);
            if (style === selectedStyle) centerChip(style, false);
          }}
        >
          <Chip
            title={t(`camera.styles.${style}.name`)}
            isSelected={style === selectedStyle}
            onPress={() => {
              centerChip(style, true);
              onSelect(style);
            }}
          />
        </View>
      ))}
    </ScrollView>
  );
}
