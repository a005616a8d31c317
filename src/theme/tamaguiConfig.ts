import { createAnimations } from '@tamagui/animations-react-native';
import { createFont, createTamagui, createTokens } from '@tamagui/core';

import { THEMES } from './colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACE } from './metrics';

export const tamaguiConfig = createTamagui({
  themes: THEMES,
  tokens: createTokens({
    space: { ...SPACE, true: SPACE.lg },
    size: { touch: MIN_TOUCH_SIZE, true: MIN_TOUCH_SIZE },
    radius: { ...RADIUS, true: RADIUS.card },
    zIndex: { true: 0 },
  }),
  fonts: { body: createFont({ family: 'Inter400', size: { true: 15 } }) },
  animations: createAnimations({ quick: { type: 'timing', duration: 150 } }),
  settings: { styleCompat: 'react-native', defaultPosition: 'relative', disableSSR: true },
});

type AppConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // Declaration merging needs an interface with at least one member.
  interface TamaguiCustomConfig extends AppConfig {
    themes: AppConfig['themes'];
  }
}
