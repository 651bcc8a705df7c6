/** The few boxes that every screen is made of. */

import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Colors } from "./palette";
import { Txt } from "./Txt";

export function Card({
  edge = "line",
  children,
}: PropsWithChildren<{ edge?: keyof Colors }>): ReactNode {
  return <View style={styles.card(edge)}>{children}</View>;
}

export function Line({ wrap, children }: PropsWithChildren<{ wrap?: boolean }>): ReactNode {
  return <View style={[styles.line, wrap && styles.wrap]}>{children}</View>;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

interface LabelledProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A label above a control, and its hint or error below. */
export function Labelled({ label, hint, error, children }: LabelledProps): ReactNode {
  return (
    <View style={styles.labelled}>
      <Txt kind="label" color="muted">
        {label}
      </Txt>
      {children}
      {error ? (
        <Txt role="alert" kind="detail" color="error">
          {error}
        </Txt>
      ) : null}
      {hint && !error ? (
        <Txt kind="detail" color="muted">
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

export function Empty({ title, hint }: { title: string; hint?: string }): ReactNode {
  return (
    <View style={styles.empty}>
      <Txt kind="title" centered>
        {title}
      </Txt>
      {hint ? (
        <Txt kind="detail" color="muted" centered>
          {hint}
        </Txt>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (edge: keyof Colors) => ({
    gap: theme.space.sm,
    padding: theme.space.lg,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors[edge],
    backgroundColor: theme.colors.card,
  }),
  line: { flexDirection: "row", alignItems: "center", gap: theme.space.sm },
  wrap: { flexWrap: "wrap" },
  divider: { height: 1, backgroundColor: theme.colors.line },
  labelled: { gap: theme.space.sm },
  empty: {
    gap: theme.space.sm,
    paddingHorizontal: theme.space.xxl,
    paddingVertical: 2 * theme.space.xxl,
  },
}));
