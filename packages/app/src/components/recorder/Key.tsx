/** The recorder's keys. */

import type { Command } from "@dictation/audio";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsEmpty, useRecorder } from "../../hooks/useRecorder";
import { Icon, type IconName } from "../../ui/Icon";
import type { Colors } from "../../ui/palette";
import { Tap, type TapProps } from "../../ui/Tap";
import { isTall } from "../../ui/theme";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";

export interface KeyProps extends TapProps {
  label: string;
  /** The words under the icon, where they differ from the label. */
  caption?: string;
  icon: IconName;
  ink?: keyof Colors;
  /** Makes it one of the large, filled keys of the bottom row. */
  ground?: keyof Colors;
  grow?: number;
}

export function Key({
  label,
  caption = label,
  icon,
  ink = "text",
  ground,
  grow = 1,
  ...tap
}: KeyProps): ReactNode {
  return (
    <Tap aria-label={label} {...tap} style={[styles.key(grow), ground && styles.filled(ground)]}>
      <Icon name={icon} color={ink} size={ground ? 30 : 22} />
      {/* Large text wraps between words, and a single word shrinks, so no caption is cut short. */}
      <Txt
        {...TIGHT_TEXT}
        numberOfLines={/\s/.test(caption) ? 2 : 1}
        centered
        kind="caption"
        color={ink}
        style={styles.caption}
      >
        {caption}
      </Txt>
    </Tap>
  );
}

/** A key that sends one command. Unless told otherwise, it is off while there is no audio. */
export function CommandKey({ command, ...key }: KeyProps & { command: Command }): ReactNode {
  const recorder = useRecorder();
  const isEmpty = useIsEmpty();
  return <Key disabled={isEmpty} onPress={() => recorder.send(command)} {...key} />;
}

export function KeyRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create((theme, runtime) => ({
  key: (grow: number) => ({
    flex: grow,
    alignItems: "center",
    minHeight: theme.size.touch + (isTall(runtime.screen) ? theme.space.md : 0),
  }),
  filled: (ground: keyof Colors) => ({
    minHeight: theme.size.thumbnail + (isTall(runtime.screen) ? theme.space.xl : theme.space.xs),
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[ground],
  }),
  // A browser cannot shrink a word, so there it may reach into the gap.
  caption: { _web: { maxWidth: "none" } },
  row: { flexDirection: "row", alignItems: "center", gap: theme.space.xs },
}));
