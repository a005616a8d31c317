import { XStack, type XStackProps } from '@tamagui/stacks';
import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RAISED_SHADOW } from '@/theme/metrics';
import { ROW_LABEL_MAX_SCALE } from '@/theme/typography';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> extends Omit<XStackProps, 'onChange'> {
  options: readonly { value: Value; title: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  shape?: 'rounded' | 'capsule';
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  shape = 'rounded',
  ...props
}: SegmentedControlProps<Value>): ReactNode {
  const isCapsule = shape === 'capsule';
  return (
    <XStack
      role="tablist"
      padding={3}
      borderRadius={isCapsule ? '$full' : '$md'}
      backgroundColor="$fill"
      {...props}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 6, bottom: 6 }}
            flexGrow={1}
            flexShrink={1}
            minWidth={MIN_TOUCH_SIZE}
            minHeight={32}
            paddingHorizontal={isCapsule ? '$xl' : 1}
            alignItems="center"
            justifyContent="center"
            borderRadius={isCapsule ? '$full' : 9}
            backgroundColor={isSelected ? '$surface' : 'transparent'}
            boxShadow={isSelected ? RAISED_SHADOW : undefined}
          >
            <Text
              variant="label"
              weight={isSelected ? 600 : 500}
              color={isSelected ? '$text' : '$textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={ROW_LABEL_MAX_SCALE}
            >
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </XStack>
  );
}
