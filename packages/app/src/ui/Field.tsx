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
};

export function Field({ label, hint, error, beside, ...input }: FieldProps): ReactNode {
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
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input(focused ? "accent" : restingEdge), input.multiline && styles.tall]}
        />
        {beside}
      </Line>
    </Labelled>
  );
}

/** Saves as the user types. It keeps its own text, since the saved one follows a moment behind. */
export function SavingField({
  initial,
  onSave,
  ...field
}: FieldProps & { initial: string; onSave(text: string): void }): ReactNode {
  const [text, setText] = useState(initial);
  return (
    <Field
      {...field}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onSave(typed);
      }}
    />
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
    _web: { outline: "none" },
  }),
  tall: { minHeight: 3 * theme.size.touch, textAlignVertical: "top" },
}));
