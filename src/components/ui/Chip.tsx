import { XStack } from '@tamagui/stacks';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SCREEN_GUTTER, SPACE } from '@/theme/metrics';
import { TITLE_MAX_SCALE } from '@/theme/typography';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  title: string;
  onPress(): void;
  label?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

export function Chip({ title, icon, iconColor, trailingIcon, ...props }: ChipProps): ReactNode {
  const color = props.isSelected ? '$onAccent' : '$text';
  return (
    <Touchable minHeight={MIN_TOUCH_SIZE} maxWidth={280} justifyContent="center" {...props}>
      <XStack
        minHeight={34}
        minWidth={MIN_TOUCH_SIZE}
        justifyContent="center"
        paddingHorizontal="$md"
        gap={6}
        alignItems="center"
        borderRadius="$full"
        borderWidth={1}
        borderColor={props.isSelected ? '$accent' : '$fill'}
        backgroundColor={props.isSelected ? '$accent' : '$surface'}
      >
        {icon && <Icon name={icon} size={15} color={iconColor ?? color} />}
        <Text
          variant="label"
          weight={500}
          color={color}
          numberOfLines={1}
          flexShrink={1}
          maxFontSizeMultiplier={TITLE_MAX_SCALE}
        >
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
      </XStack>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge of the screen. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: SPACE.sm, paddingHorizontal: SCREEN_GUTTER }}
    >
      {children}
    </ScrollView>
  );
}
