import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';
import { TITLE_MAX_SCALE } from '@/theme/typography';
import { useColor } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: '$accent', foreground: '$onAccent' },
  destructive: { background: '$danger', foreground: '$white' },
  secondary: { background: '$fill', foreground: '$text' },
  plain: { background: 'transparent', foreground: '$textSecondary' },
  link: { background: 'transparent', foreground: '$accentText' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  title: string;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
}

export function Button({
  title,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  ...props
}: ButtonProps): ReactNode {
  const { background, foreground } = VARIANTS[variant];
  const spinnerColor = useColor(foreground);
  const isLarge = size === 'large';
  const sidePadding = useHasLargeText() ? '$md' : isLarge ? '$xl' : '$lg';
  return (
    <Touchable
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      minHeight={isLarge ? 50 : MIN_TOUCH_SIZE}
      minWidth={MIN_TOUCH_SIZE}
      paddingHorizontal={variant === 'link' ? '$sm' : sidePadding}
      paddingVertical="$xs"
      borderRadius="$full"
      backgroundColor={background}
      isDisabled={isDisabled || isLoading}
      {...props}
    >
      {isLoading && <ActivityIndicator color={spinnerColor} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text
        variant="body"
        weight={600}
        color={foreground}
        textAlign="center"
        maxFontSizeMultiplier={TITLE_MAX_SCALE}
        flexShrink={1}
        style={{ fontSize: isLarge ? 16 : 14 }}
      >
        {title}
      </Text>
    </Touchable>
  );
}
