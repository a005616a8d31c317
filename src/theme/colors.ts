const SHARED_COLORS = {
  onAccent: '#252525',
  danger: '#DC2626',
  pick: '#15803D',
  alternate: '#525250',
  white: '#FFFFFF',
  black: '#000000',
  /** Behind white text or icons on a photo. */
  overlay: 'rgba(0,0,0,0.6)',
  backdrop: 'rgba(0,0,0,0.5)',
  chartPhoto: '#FF6A5F',
  chartLive: '#F5B454',
  chartScreenshot: '#7FA8D9',
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FAFAF9',
  surface: '#FFFFFF',
  fill: '#EBEBE8',
  text: '#292928',
  textSecondary: '#525250',
  textHint: '#737370',
  accent: '#FF6A5F',
  accentText: '#C44A42',
  accentTint: '#FFE8E6',
  dangerText: '#DC2626',
  chartVideo: '#566661',
  mapWater: '#DCE8EC',
  mapLand: '#F5F3EE',
  mapCoast: '#D5D6CF',
};

export type Colors = typeof LIGHT_COLORS;

export type ColorToken = `$${keyof Colors}`;

const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: '#1A1A19',
  surface: '#292928',
  fill: '#3D3D3B',
  text: '#FAFAF9',
  textSecondary: '#E0E0DD',
  textHint: '#A8A8A5',
  accent: '#FF8A82',
  accentText: '#FF8A82',
  accentTint: '#7C302B',
  // The destructive fill colour has a contrast of only 3 as text on a dark surface.
  dangerText: '#F87171',
  chartVideo: '#8FA39C',
  mapWater: '#1E272B',
  mapLand: '#333331',
  mapCoast: '#454542',
};

export const THEMES = { light: LIGHT_COLORS, dark: DARK_COLORS };
