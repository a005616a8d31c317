import type { ReactNode } from 'react';

import type { ColorToken } from '@/theme/colors';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorToken;
  iconSize?: number;
}

export function IconButton({ icon, color, iconSize = 24, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable
      width={MIN_TOUCH_SIZE}
      height={MIN_TOUCH_SIZE}
      borderRadius="$full"
      alignItems="center"
      justifyContent="center"
      {...props}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
