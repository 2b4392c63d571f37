import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { PaperProvider, useTheme as usePaperDefaults, type MD3Theme } from 'react-native-paper';

import { palettes, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/core/useTheme';

function themesOf(palette: Palette, paperDefaults: MD3Theme) {
  const { primary, page, card, text, border } = palette;
  const dark = palette === palettes.dark;
  return {
    navigation: {
      ...DefaultTheme,
      dark,
      colors: { primary, card, text, border, background: page, notification: palette.danger },
    },
    paper: {
      ...paperDefaults,
      dark,
      colors: {
        ...paperDefaults.colors,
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

/** Gives Paper and the navigation our palette, light or dark as the device is. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const palette = usePalette();
  // Importing Paper's ready-made themes would bring all of its components into the bundle.
  const paperDefaults = usePaperDefaults();
  const { navigation, paper } = useMemo(
    () => themesOf(palette, paperDefaults),
    [palette, paperDefaults],
  );
  return (
    <NavigationContainer theme={navigation} documentTitle={{ enabled: false }}>
      <PaperProvider theme={paper}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </NavigationContainer>
  );
}
