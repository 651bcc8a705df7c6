import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import type { Tone } from "./palette";
import { Txt } from "./Txt";

export function Chip({
  label,
  tone,
  icon,
}: {
  label: string;
  tone: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View style={styles.chip(tone)}>
      {icon && <Icon name={icon} color={tone} size={16} />}
      <Txt kind="caption" color={tone}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[`${tone}Tint`],
  }),
}));
