import { createContext, useContext } from 'react';
import { watchColors, type Palette } from './colors';

export const PaletteContext = createContext<Palette>(watchColors);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns a hook that gives `createStyles(palette)`, computed once per palette. */
export function createThemedStyles<Styles>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = stylesByPalette.get(palette) ?? createStyles(palette);
    stylesByPalette.set(palette, styles);
    return styles;
  };
}
