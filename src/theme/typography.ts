import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

import type { Language } from '@/i18n/translator';

export const FONT_ASSETS = {
  Inter300: Inter_300Light,
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
};

export type FontWeight = 300 | 400 | 500 | 600 | 700;

export const TITLE_MAX_SCALE = 1.3;
const BODY_MAX_SCALE = 1.5;
/** For labels that share a fixed width, such as tabs, segments and badges. */
export const ROW_LABEL_MAX_SCALE = 1.15;

export const TEXT_VARIANTS = {
  display: { fontSize: 30, lineHeight: 36, weight: 700, maxScale: TITLE_MAX_SCALE },
  title: { fontSize: 22, lineHeight: 28, weight: 700, maxScale: TITLE_MAX_SCALE },
  subtitle: { fontSize: 20, lineHeight: 26, weight: 700, maxScale: TITLE_MAX_SCALE },
  heading: { fontSize: 17, lineHeight: 22, weight: 600, maxScale: TITLE_MAX_SCALE },
  body: { fontSize: 15, lineHeight: 21, weight: 400, maxScale: BODY_MAX_SCALE },
  label: { fontSize: 13, lineHeight: 18, weight: 400, maxScale: BODY_MAX_SCALE },
  caption: { fontSize: 12, lineHeight: 16, weight: 400, maxScale: BODY_MAX_SCALE },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Inter has no Chinese glyphs, and each of its weights is a family of its own. */
export function getFontStyle(language: Language, weight: FontWeight): TextStyle {
  return language === 'zh'
    ? { fontFamily: 'System', fontWeight: `${weight}` }
    : { fontFamily: `Inter${weight}` };
}
