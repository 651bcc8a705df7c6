/** The one theme and its one scale. It must load before any style sheet does. */

import { StyleSheet } from "react-native-unistyles";
import { darkColors, lightColors } from "./palette";

const scale = {
  space: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { control: 12, card: 16, group: 24, pill: 999 },
  size: { touch: 44, button: 48, thumbnail: 56, page: 640 },
  opacity: { pressed: 0.6, disabled: 0.4 },
  type: {
    figure: { fontSize: 30, fontWeight: "600" },
    heading: { fontSize: 18, fontWeight: "700" },
    title: { fontSize: 16, fontWeight: "600" },
    body: { fontSize: 16, fontWeight: "400" },
    detail: { fontSize: 14, fontWeight: "400" },
    label: { fontSize: 14, fontWeight: "600" },
    caption: { fontSize: 12, fontWeight: "500" },
  },
} as const;

const themes = { light: { ...scale, colors: lightColors }, dark: { ...scale, colors: darkColors } };

/** Whether there is room for larger keys. */
export function isTall(screen: { height: number }): boolean {
  return screen.height >= 700;
}

export type Theme = typeof themes.light;

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
