import { Picker } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { Labelled } from "./Layout";
import { useChosen, type Save } from "./useChosen";

interface ChoiceProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  error?: string;
  onChange: Save<Value>;
}

/** The platform's own picker: a wheel on iOS, a menu on Android and in the browser. */
export function Choice<Value extends string>({
  label,
  options,
  value,
  error,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors, type, size, space } = useUnistyles().theme;
  const [shown, choose] = useChosen(value, onChange);
  const text = { ...type.body, color: colors.text };
  const select = {
    ...text,
    height: size.button,
    marginHorizontal: space.sm,
    borderWidth: 0,
    backgroundColor: colors.field,
    fontFamily: "System",
  };
  return (
    <Labelled label={label} error={error}>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={label}
          selectedValue={shown}
          onValueChange={choose}
          dropdownIconColor={colors.muted}
          itemStyle={{ ...text, height: 3 * size.touch }}
          style={Platform.OS === "web" ? select : text}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.field,
  },
}));
