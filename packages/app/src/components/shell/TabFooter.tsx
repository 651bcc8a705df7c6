import type { PropsWithChildren, ReactNode } from "react";
import { Platform, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

/** Pins a tab's main controls above the tab bar, in the thumb's reach. */
export function TabFooter({ children }: PropsWithChildren): ReactNode {
  return (
    // Only on iOS does a tab reach under the bar.
    <SafeAreaView edges={Platform.OS === "ios" ? ["bottom"] : []}>
      <View style={styles.footer}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { gap: theme.space.xs, padding: theme.space.sm },
}));
