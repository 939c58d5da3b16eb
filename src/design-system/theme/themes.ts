import { darkColors, lightColors, type ThemeColors } from '../tokens';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  /** `boxShadow` values, which render alike on iOS and Android. */
  shadows: { card: string; control: string };
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  return {
    isDark,
    colors,
    shadows: { card: `0 4px 14px ${colors.shadow}`, control: `0 2px 6px ${colors.shadow}` },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
