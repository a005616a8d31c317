import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { ColorToken } from '@/theme/colors';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** A 52 pt thumbnail, in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const {
    title,
    subtitle,
    value,
    icon,
    iconColor = '$textSecondary',
    leading,
    trailing,
    onPress,
  } = props;
  const isValueStacked = useHasLargeText();
  const valueText = value ? (
    <Text
      variant="label"
      color="$textHint"
      style={!isValueStacked && { maxWidth: '50%', textAlign: 'right' }}
    >
      {value}
    </Text>
  ) : null;
  const row = (
    <XStack
      minHeight={leading ? 68 : 50}
      paddingVertical={leading ? '$sm' : '$md'}
      gap="$md"
      alignItems="center"
    >
      {leading}
      {icon && <Icon name={icon} color={iconColor} />}
      <YStack flex={1}>
        <Text weight={500} numberOfLines={isValueStacked ? 4 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" color="$textHint">
            {subtitle}
          </Text>
        ) : null}
        {isValueStacked && valueText}
      </YStack>
      {!isValueStacked && valueText}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} color="$textHint" />)}
    </XStack>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

/** A card of rows with a hairline between each two. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card paddingVertical={0}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View height={1} backgroundColor="$fill" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
