/** React Native's `Alert` does nothing in a browser. */

import { observable } from "@legendapp/state";
import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { Modal, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "./Button";
import type { Question } from "./confirmTypes";
import { Txt } from "./Txt";

/** Without an action it only explains. */
type Shown = Omit<Question, "action"> & Partial<Question>;

const question$ = observable<Shown | null>(null);
let answer: (agreed: boolean) => void;

export function confirm(question: Shown): Promise<boolean> {
  question$.set(question);
  return new Promise<boolean>((resolve) => (answer = resolve)).finally(() => question$.set(null));
}

export function ConfirmHost(): ReactNode {
  const question = useValue(question$);
  if (!question) return null;
  return (
    <Modal transparent aria-label={question.title} onRequestClose={() => answer(false)}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Txt role="heading" kind="heading">
            {question.title}
          </Txt>
          <Txt color="muted">{question.message}</Txt>
          <Button
            look="soft"
            label={question.action ? "Cancel" : "OK"}
            onPress={() => answer(false)}
          />
          {question.action ? (
            <Button look="danger" label={question.action} onPress={() => answer(true)} />
          ) : null}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: theme.space.xl,
    backgroundColor: theme.colors.backdrop,
  },
  dialog: {
    width: "100%",
    maxWidth: theme.size.page / 2,
    gap: theme.space.md,
    padding: theme.space.xl,
    borderRadius: theme.radius.group,
    backgroundColor: theme.colors.field,
  },
}));
