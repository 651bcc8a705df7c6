import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Colors } from "./palette";
import type { Theme } from "./theme";

/** For a control that cannot grow: large text enlarges its label only as far as it fits. */
export const TIGHT_TEXT = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

interface TxtProps extends TextProps {
  kind?: keyof Theme["type"];
  color?: keyof Colors;
  centered?: boolean;
  /** Takes the room that is left in a row. */
  fill?: boolean;
}

/** All the app's text, in one of the theme's sizes and colours. */
export function Txt({
  kind = "body",
  color = "text",
  centered,
  fill,
  style,
  ...text
}: TxtProps): ReactNode {
  return (
    <Text
      {...text}
      style={[styles.text(kind, color), centered && styles.centered, fill && styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (kind: keyof Theme["type"], color: keyof Colors) => ({
    ...theme.type[kind],
    color: theme.colors[color],
  }),
  centered: { textAlign: "center" },
  fill: { flex: 1 },
}));
