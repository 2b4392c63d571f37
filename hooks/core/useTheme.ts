import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { palettes, size, type Palette } from '@/constants/theme';

function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for each palette, and returns the hook that picks the current one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export function useLayout() {
  const { width } = useWindowDimensions();
  return { isTablet: width >= size.tablet, isWideTablet: width >= size.wideTablet };
}
