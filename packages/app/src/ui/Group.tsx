/** Grouped rows, as in a phone's own settings. */

import { Children, type PropsWithChildren, type ReactNode } from "react";
import { Switch, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { lightColors } from "./palette";
import { Tap, type TapProps } from "./Tap";
import { Txt } from "./Txt";
import { useChosen, type Save } from "./useChosen";

export function Group({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

export function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={[styles.row, styles.fact]}>
      <Txt color="muted" style={styles.wrapping}>
        {label}
      </Txt>
      <Txt style={styles.wrapping}>{value}</Txt>
    </View>
  );
}

interface ActionRowProps extends TapProps {
  icon: IconName;
  label: string;
  color?: "accent" | "error";
}

export function ActionRow({ icon, label, color = "accent", ...tap }: ActionRowProps): ReactNode {
  return (
    <Tap aria-label={label} {...tap} style={styles.row}>
      <Icon name={icon} color={color} />
      <Txt fill color={color}>
        {label}
      </Txt>
    </Tap>
  );
}

interface SwitchRowProps {
  icon: IconName;
  label: string;
  value: boolean;
  onChange: Save<boolean>;
}

export function SwitchRow({ icon, label, value, onChange }: SwitchRowProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const [isOn, choose] = useChosen(value, onChange);
  // The browser's switch has a second thumb colour, which phones' types do not know.
  const thumb = { thumbColor: lightColors.field, activeThumbColor: lightColors.field };
  return (
    <View style={styles.row}>
      {/* The whole row takes the tap. A screen reader needs only the switch. */}
      <Tap
        aria-hidden
        role="none"
        tabIndex={-1}
        onPress={() => choose(!isOn)}
        style={styles.behind}
      />
      <View style={styles.switchLabel}>
        <Icon name={icon} color="muted" />
        <Txt fill aria-hidden>
          {label}
        </Txt>
      </View>
      <Switch
        // A phone's switch ignores `aria-label`.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={choose}
        trackColor={{ true: colors.accent, false: colors.wave }}
        {...thumb}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  group: { borderRadius: theme.radius.group, backgroundColor: theme.colors.field },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: theme.colors.line },
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: theme.space.md,
    padding: theme.space.lg,
  },
  fact: { flexWrap: "wrap", justifyContent: "space-between", rowGap: theme.space.xs },
  wrapping: { maxWidth: "100%" },
  behind: { position: "absolute", inset: 0 },
  switchLabel: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.md,
    pointerEvents: "none",
  },
}));
