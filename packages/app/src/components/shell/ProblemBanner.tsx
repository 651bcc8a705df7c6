import { useIsFocused } from "expo-router";
import { HeaderHeightContext } from "expo-router/react-navigation";
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { Platform, View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useProblem } from "../../hooks/useProblem";
import { dismissProblem } from "../../state/session/problems";
import { Note } from "../../ui/Note";

/** Every screen has a place for it in its layout, so it is always seen and covers nothing. */
export function ProblemBanner({ style }: Pick<ViewProps, "style">): ReactNode {
  const problem = useProblem();
  const isFocused = useIsFocused();
  if (!problem || !isFocused) return null;
  return (
    <View testID="problem" style={style}>
      <Note tone="error" text={problem} onDismiss={dismissProblem} />
    </View>
  );
}

interface ScreenProps extends PropsWithChildren {
  options: { headerLargeTitleEnabled?: boolean };
}

/** A stack's `screenLayout`, which puts the banner between the header and the screen. */
export function withProblemBanner(screen: ScreenProps): ReactElement {
  return <UnderBanner {...screen} />;
}

function UnderBanner({ options, children }: ScreenProps): ReactNode {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const liesUnderHeader = Platform.OS === "ios" && options.headerLargeTitleEnabled;
  return (
    <View style={styles.frame}>
      <View style={styles.screen}>{children}</View>
      <ProblemBanner style={styles.banner(liesUnderHeader ? headerHeight : 0)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Reversed, because a large title on iOS follows only a list that is its screen's first view.
  frame: { flex: 1, flexDirection: "column-reverse" },
  screen: { flex: 1 },
  banner: (marginTop: number) => ({
    marginTop,
    marginBottom: theme.space.xs,
    marginHorizontal: theme.space.lg,
  }),
}));
