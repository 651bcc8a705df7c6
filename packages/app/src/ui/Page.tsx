import { HeaderHeightContext } from "expo-router/react-navigation";
import { useContext, type PropsWithChildren, type ReactNode } from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** A scrolling screen that stays usable with the keyboard open, and its pinned main button. */
export function Page({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const headerHeight = useContext(HeaderHeightContext);
  return (
    <KeyboardAvoidingView
      // iOS insets the scroll view by itself. Android draws behind the keyboard.
      enabled={Platform.OS === "android"}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.page}
    >
      <ScrollView
        automaticallyAdjustKeyboardInsets
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        tabIndex={Platform.OS === "web" ? 0 : undefined}
      >
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: { flex: 1 },
  content: {
    gap: theme.space.xl,
    padding: theme.space.lg,
    paddingBottom: theme.space.lg + runtime.insets.bottom,
  },
  footer: {
    gap: theme.space.sm,
    padding: theme.space.lg,
    paddingBottom: theme.space.lg + runtime.insets.bottom,
    borderTopWidth: 1,
    borderColor: theme.colors.line,
    backgroundColor: theme.colors.bar,
  },
}));
