import { useState, type ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Labelled, Line } from "./Layout";
import type { Colors } from "./palette";

type FieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string | null;
  beside?: ReactNode;
  /** Invites several lines. Any multiline field grows with its text. */
  tall?: boolean;
};

export function Field({ label, hint, error, beside, tall, ...input }: FieldProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const [focused, setFocused] = useState(false);
  const restingEdge = error ? "error" : "line";
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Line>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input(focused ? "accent" : restingEdge), tall && styles.tall]}
        />
        {beside}
      </Line>
    </Labelled>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (edge: keyof Colors) => ({
    ...theme.type.body,
    flex: 1,
    minWidth: 0,
    minHeight: theme.size.button,
    padding: theme.space.md,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors[edge],
    color: theme.colors.text,
    backgroundColor: theme.colors.field,
    _web: { outline: "none", fieldSizing: "content" },
  }),
  tall: { minHeight: 3 * theme.size.touch, textAlignVertical: "top" },
}));
