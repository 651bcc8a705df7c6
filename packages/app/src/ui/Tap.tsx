import type { ReactNode } from "react";
import { Pressable, type PressableProps, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export type TapProps = Omit<PressableProps, "style"> & Pick<ViewProps, "style">;

/** Whatever can be pressed: large enough for a thumb, and dimmed while it is down. */
export function Tap({ style, ...pressable }: TapProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressable}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  target: {
    minWidth: theme.size.touch,
    minHeight: theme.size.touch,
    justifyContent: "center",
    _web: { userSelect: "none" },
  },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
}));
