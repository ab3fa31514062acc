import { createContext, useContext } from "react";
import { Platform, StyleSheet, useColorScheme } from "react-native";

const AMBER = "#ffaa00";

// Fills are `action`, outlined in `accent` where no text sits on them. `accent` never fills.
const PALETTES = {
  dark: {
    ground: "#000000",
    raised: "#1a1a1a",
    row: "#ffffff12",
    hairline: "#ffffff24",
    outline: "#8c8c8c",
    text: "#ffffff",
    muted: "#adadad",
    accent: AMBER,
    accentWash: "#ffaa001f",
    action: AMBER,
    onAction: "#000000",
    good: "#6fdc96",
    bad: "#ff9087",
    badWash: "#ff90871f",
    scrim: "#000000b3",
    onScrim: "#ffffff",
  },
  light: {
    ground: "#ffffff",
    raised: "#ffffff",
    row: "#0000000b",
    hairline: "#00000021",
    outline: "#7a7a7a",
    text: "#111111",
    muted: "#575757",
    accent: "#8a5000",
    accentWash: "#ffaa0024",
    action: AMBER,
    onAction: "#000000",
    good: "#14692f",
    bad: "#b3201a",
    badWash: "#b3201a12",
    scrim: "#00000073",
    onScrim: "#ffffff",
  },
};

export const RADIUS = 12;
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const COLUMN = { width: "100%", maxWidth: 640, alignSelf: "center" };

// Phones scale text by the system's setting on their own; a browser does so only for rem.
const scalable = (size) => (Platform.OS === "web" ? `${size / 16}rem` : size);
const font = (size, lineHeight, fontWeight) => ({
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
  fontWeight,
});

export const FONTS = {
  display: font(32, 40, "700"),
  title: font(20, 26, "700"),
  heading: font(16, 22, "600"),
  body: font(16, 22, "400"),
  detail: font(14, 20, "400"),
  label: font(14, 20, "600"),
  small: font(13, 18, "400"),
  caption: font(12, 16, "600"),
};

/** Its value, "dark" or "light", overrides the system's appearance for what is inside. */
export const FixedScheme = createContext(null);

function useScheme() {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return useContext(FixedScheme) ?? system;
}

export const useColors = () => PALETTES[useScheme()];

/** Turns a function from colors to styles into a hook that follows the system's appearance. */
export function themedStyles(stylesFor) {
  const dark = StyleSheet.create(stylesFor(PALETTES.dark));
  const light = StyleSheet.create(stylesFor(PALETTES.light));
  return function useStyles() {
    return useScheme() === "dark" ? dark : light;
  };
}
