import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import type { Colors } from "./palette";
import { Tap, type TapProps } from "./Tap";
import { Txt } from "./Txt";

const LOOKS = {
  main: { ground: "accent", ink: "onAccent" },
  soft: { ground: "accentTint", ink: "accent" },
  danger: { ground: "errorTint", ink: "error" },
} as const;

interface ButtonProps extends TapProps {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  /** Shares the room that is left in a row. */
  fill?: boolean;
}

export function Button({ label, icon, look = "main", fill, ...tap }: ButtonProps): ReactNode {
  const { ground, ink } = LOOKS[look];
  return (
    <Tap aria-label={label} {...tap} style={[styles.button(ground), fill && styles.fill]}>
      {icon && <Icon name={icon} color={ink} />}
      <Txt kind="title" color={ink} centered style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

interface IconButtonProps extends TapProps {
  label: string;
  icon: IconName;
  color?: keyof Colors;
}

export function IconButton({ label, icon, color, ...tap }: IconButtonProps): ReactNode {
  return (
    <Tap aria-label={label} {...tap} style={styles.icon}>
      <Icon name={icon} color={color} />
    </Tap>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (ground: keyof Colors) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    minHeight: theme.size.button,
    paddingVertical: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[ground],
  }),
  fill: { flexGrow: 1 },
  label: { flexShrink: 1 },
  icon: { alignItems: "center" },
}));
