import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Tone } from "./palette";
import { Tap } from "./Tap";
import { TIGHT_TEXT, Txt } from "./Txt";

interface SegmentsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment(chosen ? (option.tone ?? "accent") : "well")}
          >
            <Txt {...TIGHT_TEXT} kind="label" color={chosen ? "onAccent" : "text"} centered>
              {option.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: "row",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.well,
  },
  segment: (ground: Tone | "well") => ({
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: theme.radius.pill,
    borderWidth: theme.space.xs,
    borderColor: theme.colors.well,
    backgroundColor: theme.colors[ground],
  }),
}));
