import type { ReactNode } from "react";
import { Alert } from "react-native";
import type { Question } from "./confirmTypes";

export function confirm({ title, message, action }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const cancel = (): void => resolve(false);
    Alert.alert(
      title,
      message,
      [
        { text: "Cancel", style: "cancel", onPress: cancel },
        { text: action, style: "destructive", onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: cancel },
    );
  });
}

/** Phones draw the question themselves. */
export function ConfirmHost(): ReactNode {
  return null;
}
