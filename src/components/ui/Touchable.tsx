import { useStyle, type ViewStyle as TokenStyle } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type Role, type ViewStyle } from 'react-native';

export interface TouchableProps
  extends TokenStyle, Pick<PressableProps, 'onLongPress' | 'onLayout' | 'hitSlop' | 'testID'> {
  onPress(): void;
  /** Required when the children hold no text that names the action. */
  label?: string;
  role?: Role;
  isSelected?: boolean;
  isChecked?: boolean;
  isDisabled?: boolean;
  children?: ReactNode;
}

/** A pressable view that takes tamagui's style props and dims while pressed. */
export function Touchable({
  onPress,
  onLongPress,
  onLayout,
  hitSlop,
  testID,
  label,
  role = 'button',
  isSelected,
  isChecked,
  isDisabled = false,
  children,
  ...styleProps
}: TouchableProps): ReactNode {
  const style = useStyle(styleProps, { resolveValues: 'value' }) as ViewStyle;
  return (
    <Pressable
      onPress={() => onPress()}
      onLongPress={onLongPress}
      onLayout={onLayout}
      hitSlop={hitSlop}
      testID={testID}
      role={role}
      aria-label={label}
      aria-selected={isSelected}
      aria-checked={isChecked}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, isDisabled && { opacity: 0.4 }]}
    >
      {children}
    </Pressable>
  );
}
