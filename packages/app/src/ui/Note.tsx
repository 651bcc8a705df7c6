import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import type { Tone } from "./palette";
import { Txt } from "./Txt";

interface NoteProps {
  text: string;
  tone: Tone;
  onDismiss?(): void;
}

/** A message that needs the user's attention. A screen reader says it as it appears. */
export function Note({ text, tone, onDismiss }: NoteProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View role="alert" style={styles.note(tone)}>
      <Icon
        name={tone === "notice" ? "information-outline" : "alert-circle-outline"}
        color={tone}
      />
      <Txt fill kind="detail" style={styles.text}>
        {text}
      </Txt>
      {onDismiss && <IconButton label="Dismiss" icon="close" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  note: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    minHeight: theme.size.touch,
    paddingLeft: theme.space.md,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors[`${tone}Tint`],
  }),
  text: { padding: theme.space.sm },
}));
