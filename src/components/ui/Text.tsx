import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { useLocale } from '@/i18n/LocaleProvider';
import type { ColorToken } from '@/theme/colors';
import { getFontStyle, TEXT_VARIANTS, type FontWeight, type TextVariant } from '@/theme/typography';
import { useColor } from '@/theme/useColors';

export interface TextProps
  extends NativeTextProps, Pick<TextStyle, 'textAlign' | 'flex' | 'flexShrink'> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
}

export function Text({
  variant = 'body',
  weight,
  color = '$text',
  textAlign,
  flex,
  flexShrink,
  style,
  ...props
}: TextProps): ReactNode {
  const { language } = useLocale();
  const { fontSize, lineHeight, weight: defaultWeight, maxScale } = TEXT_VARIANTS[variant];
  // iOS shrinks the font but never a fixed line, so text that is a pixel too tall would collapse.
  const fixedLineHeight = props.adjustsFontSizeToFit ? undefined : lineHeight;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      // Avoids a single word on the last line, as the system's own labels do.
      lineBreakStrategyIOS="standard"
      style={[
        getFontStyle(language, weight ?? defaultWeight),
        {
          color: useColor(color),
          fontSize,
          lineHeight: fixedLineHeight,
          textAlign,
          flex,
          flexShrink,
        },
        fontSize >= 17 && { letterSpacing: -0.3 },
        style,
      ]}
      {...props}
    />
  );
}
