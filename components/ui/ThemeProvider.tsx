import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { palettes, type Palette } from '@/constants/theme';
import { useScheme } from '@/hooks/core/useTheme';

function themesOf(palette: Palette, paper: typeof MD3LightTheme, navigation: typeof DefaultTheme) {
  const { primary, page, card, text, border } = palette;
  return {
    navigation: {
      ...navigation,
      colors: { primary, card, text, border, background: page, notification: palette.danger },
    },
    paper: {
      ...paper,
      colors: {
        ...paper.colors,
        primary,
        onPrimary: palette.onPrimary,
        primaryContainer: palette.tint,
        background: page,
        surface: card,
        onSurface: text,
        onSurfaceVariant: palette.muted,
        outline: palette.outline,
        outlineVariant: border,
        error: palette.danger,
        backdrop: palette.backdrop,
      },
    },
  };
}

const THEMES = {
  light: themesOf(palettes.light, MD3LightTheme, DefaultTheme),
  dark: themesOf(palettes.dark, MD3DarkTheme, DarkTheme),
};

/** Gives Paper and the navigation our palette, light or dark as the device is. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const { navigation, paper } = THEMES[useScheme()];
  return (
    <NavigationContainer theme={navigation} documentTitle={{ enabled: false }}>
      <PaperProvider theme={paper}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </NavigationContainer>
  );
}
