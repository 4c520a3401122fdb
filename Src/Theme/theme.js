import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";

import { AVATAR_TINTS, DARK_COLORS, GRADIENTS, LIGHT_COLORS, TIER_COLORS } from "./palette";

// Each weight is its own family: Android ignores fontWeight for fonts loaded at runtime.
const FONT_FAMILIES = {
  regular: "Poppins_400Regular",
  medium: "Poppins_500Medium",
  semibold: "Poppins_600SemiBold",
  bold: "Poppins_700Bold",
};

function createTextStyle(weight, fontSize, lineHeight) {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, includeFontPadding: false };
}

const SHARED_TOKENS = {
  gradients: GRADIENTS,
  tiers: TIER_COLORS,
  avatarTints: AVATAR_TINTS,
  fonts: FONT_FAMILIES,
  typography: {
    display: createTextStyle("bold", 40, 52),
    title: createTextStyle("bold", 28, 38),
    heading: createTextStyle("semibold", 20, 28),
    subheading: createTextStyle("semibold", 16, 24),
    bodyLarge: createTextStyle("regular", 16, 24),
    body: createTextStyle("regular", 14, 21),
    label: createTextStyle("semibold", 14, 21),
    caption: createTextStyle("regular", 12, 18),
    overline: {
      ...createTextStyle("semibold", 12, 18),
      letterSpacing: 0.7,
      textTransform: "uppercase",
    },
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radii: { badge: 8, control: 12, card: 16, sheet: 24, pill: 999 },
  touchTarget: 44,
};

const LIGHT_THEME = {
  ...SHARED_TOKENS,
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: "0 2px 6px rgba(13, 40, 71, 0.06)",
    raised: "0 10px 28px rgba(13, 40, 71, 0.22)",
    header: "0 6px 16px rgba(13, 40, 71, 0.18)",
    gold: "0 6px 18px rgba(190, 140, 10, 0.4)",
  },
};

const DARK_THEME = {
  ...SHARED_TOKENS,
  isDark: true,
  colors: DARK_COLORS,
  shadows: {
    card: "0 2px 6px rgba(0, 0, 0, 0.2)",
    raised: "0 10px 28px rgba(0, 0, 0, 0.5)",
    header: "0 6px 16px rgba(0, 0, 0, 0.35)",
    gold: "0 6px 18px rgba(0, 0, 0, 0.5)",
  },
};

const ThemeContext = createContext(LIGHT_THEME);

/** Follows the system's color scheme with one subscription, so that a screen changes as a whole. */
export function ThemeProvider({ children }) {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Resolves a key of `theme.colors`; any other `color` is returned unchanged. */
export function useColor(color) {
  return useTheme().colors[color] ?? color;
}

/** Returns a `useStyles` hook. `createStyles` runs once per theme. */
export function createThemedStyles(createStyles) {
  const stylesByTheme = new Map();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
