import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';

import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../ui/theme';
import { themePreferenceAtom } from '../ui/themePreference';

export interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactNode {
  const preference = useAtomValue(themePreferenceAtom);
  const systemScheme = useColorScheme();
  const isLight = (preference === 'system' ? systemScheme : preference) === 'light';
  const theme = isLight ? LIGHT_THEME : DARK_THEME;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
