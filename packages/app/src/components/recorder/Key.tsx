/** The recorder's keys, and the raised card that holds them. */

import type { Command } from "@dictation/audio";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRecorder, useRecorderView } from "../../hooks/useRecorder";
import { Icon, type IconName } from "../../ui/Icon";
import type { Colors } from "../../ui/palette";
import { Tap, type TapProps } from "../../ui/Tap";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";

export interface KeyProps extends TapProps {
  label: string;
  /** The word under the icon, where the label is too long for that. */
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
      <Txt {...TIGHT_TEXT} kind="caption" color={ink}>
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

export function useIsEmpty(): boolean {
  return useRecorderView(({ envelope }) => envelope.length === 0);
}

export function KeyRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function KeyCard({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.card}>{children}</View>;
}

/** From this height on there is room for larger keys. */
const TALL_SCREEN = 700;

const styles = StyleSheet.create((theme, runtime) => ({
  key: (grow: number) => ({
    flex: grow,
    alignItems: "center",
    minHeight: theme.size.touch + (runtime.screen.height < TALL_SCREEN ? 0 : theme.space.md),
  }),
  filled: (ground: keyof Colors) => ({
    minHeight: theme.size.thumbnail + (runtime.screen.height < TALL_SCREEN ? 0 : theme.space.lg),
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors[ground],
  }),
  row: { flexDirection: "row", alignItems: "center", gap: theme.space.xs },
  card: {
    gap: theme.space.xs,
    padding: theme.space.sm,
    borderRadius: theme.radius.group,
    borderWidth: 1,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.card,
  },
}));
