import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import type { Tone } from "./palette";

export function Meter({
  label,
  fraction,
  tone,
}: {
  label: string;
  fraction: number;
  tone: Tone;
}): ReactNode {
  const { colors } = useUnistyles().theme;
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Svg width="100%" height="100%">
        <Rect width={`${percent}%`} height="100%" fill={colors[tone]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: theme.space.xs,
    overflow: "hidden",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.line,
  },
}));
