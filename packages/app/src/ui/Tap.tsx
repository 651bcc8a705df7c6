import { useId, type ReactNode } from "react";
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type ViewProps,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { fallsThrough, type Press } from "./doubleTap";

export interface TapProps extends Omit<PressableProps, "style">, Pick<ViewProps, "style"> {
  /** For a control that people do tap on one screen after another, such as Back. */
  takesDoubleTap?: boolean;
}

/** A browser would otherwise report a press 50 ms late. Phones' types do not know the setting. */
const AT_ONCE = { delayPressIn: 0 };

let lastPress: Press | null = null;

function isMeant(press: Press): boolean {
  if (fallsThrough(lastPress, press)) return false;
  lastPress = press;
  return true;
}

/** Whatever can be pressed: large enough for a thumb, and dimmed while it is down. */
export function Tap({ style, onPress, takesDoubleTap, ...pressable }: TapProps): ReactNode {
  const control = useId();

  function press(event: GestureResponderEvent): void {
    const { pageX: x, pageY: y } = event.nativeEvent;
    if (isMeant({ control, time: event.timeStamp, x, y }) || takesDoubleTap) onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...AT_ONCE}
      {...pressable}
      onPress={press}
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
