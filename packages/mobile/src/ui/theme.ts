import type { Metal } from '@fineweight/core/common/metal';
import type { TextStyle } from 'react-native';

import { createContext, use } from 'react';

const DARK_COLORS = {
  background: '#16171a',
  surface: '#1e2024',
  surfaceRaised: '#282a2f',
  border: '#2a2c31',
  text: '#f2f3f5',
  textMuted: '#adb1b8',
  accentText: '#E3B341',
  accentFill: '#E3B341',
  onAccent: '#16171a',
  gain: '#0ECB81',
  loss: '#FF6478',
  warning: '#ffb347',
  accentTint: '#342e1f',
  gainTint: '#152d26',
  lossTint: '#2b1e23',
  warningTint: '#33281a',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type ColorName = keyof typeof DARK_COLORS;

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Record<ColorName, string>;
}

export const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: {
    background: '#ffffff',
    surface: '#f6f6f7',
    surfaceRaised: '#ececee',
    border: '#e4e4e7',
    text: '#18181b',
    textMuted: '#63636b',
    accentText: '#8A6100',
    accentFill: '#E3B341',
    onAccent: '#16171a',
    gain: '#0a7a53',
    loss: '#c92a45',
    warning: '#9a5200',
    accentTint: '#fbf3de',
    gainTint: '#e8f6f0',
    lossTint: '#fdf0f2',
    warningTint: '#fff2e0',
    backdrop: 'rgba(0, 0, 0, 0.4)',
  },
};

export const METAL_COLORS: Record<Metal, string> = {
  gold: '#E3B341',
  silver: '#C3CAD4',
  platinum: '#7FB6D9',
  palladium: '#B596D9',
};

/** Points on a 4-point grid. `lg` is the screen edge. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { tag: 4, input: 8, card: 10 };
export const MIN_TOUCH_SIZE = 44;
export const MOTION_MS = 160;

export const FONT_FAMILIES = { regular: 'Inter-Regular', medium: 'Inter-Medium', semiBold: 'Inter-SemiBold' };

export const TEXT_STYLES = {
  total: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  header: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  secondaryMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export const ThemeContext = createContext(DARK_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}
