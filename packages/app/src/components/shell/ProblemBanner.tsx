import { Fragment, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { StyleSheet } from "react-native-unistyles";
import { useProblem } from "../../hooks/useProblem";
import { problem$ } from "../../state/session/problems";
import { Note } from "../../ui/Note";

/** iOS shows a sheet above all the app's own views. */
const AboveSheets = Platform.OS === "ios" ? FullWindowOverlay : Fragment;

/** Stays over every screen until it is dismissed, so that a failed save cannot go unseen. */
export function ProblemBanner(): ReactNode {
  const problem = useProblem();
  if (!problem) return null;
  return (
    <AboveSheets>
      <View style={styles.banner}>
        <Note tone="error" text={problem} onDismiss={() => problem$.set(null)} />
      </View>
    </AboveSheets>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  banner: {
    position: "absolute",
    top: theme.space.sm + runtime.insets.top,
    left: theme.space.sm,
    right: theme.space.sm,
  },
}));
