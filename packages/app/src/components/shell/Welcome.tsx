import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../../ui/Icon";
import { Page } from "../../ui/Page";
import { Txt } from "../../ui/Txt";
import { ProblemBanner } from "./ProblemBanner";

/** The frame of the screens that stand outside an account. */
export function Welcome({
  title,
  text,
  children,
}: PropsWithChildren<{ title: string; text: string }>): ReactNode {
  return (
    <View style={styles.screen}>
      <Page>
        <View style={styles.intro}>
          <View style={styles.badge}>
            <Icon name="microphone" color="onAccent" size={30} />
          </View>
          <Txt role="heading" kind="figure" centered>
            {title}
          </Txt>
          <Txt color="muted" centered>
            {text}
          </Txt>
        </View>
        <View style={styles.form}>
          <ProblemBanner />
          {children}
        </View>
      </Page>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, paddingTop: runtime.insets.top, backgroundColor: theme.colors.page },
  intro: { gap: theme.space.md, paddingTop: runtime.screen.height / 12 },
  badge: {
    alignSelf: "center",
    padding: theme.space.lg,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.accent,
  },
  form: { gap: theme.space.md },
}));
