import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";
import { Platform, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useLaunchStage } from "../../hooks/useSession";
import { isSignInPopup } from "../../services/office/signInPage";
import { launch, type LaunchStage } from "../../state/session/launch";
import { ConfirmHost } from "../../ui/Confirm";
import { Glyphs } from "../../ui/Icon";
import { Welcome } from "./Welcome";

void SplashScreen.preventAutoHideAsync();

const OBSTACLES: Partial<Record<LaunchStage, { title: string; text: string }>> = {
  otherTab: {
    title: "Open in another tab",
    text: "Close the other tab, and Dictation goes on here.",
  },
  needsNewerApp: {
    title: "Needs a newer app",
    text: "A newer version saved your office link. Nothing was changed. Update the app to go on.",
  },
  failed: {
    title: "Could not start",
    text: "Nothing was changed. Close the app and open it again.",
  },
};

/** Starts the app, and shows its screens once the stored link is known. */
export function AppFrame({ children }: PropsWithChildren): ReactNode {
  const stage = useLaunchStage();
  const obstacle = OBSTACLES[stage];
  const {
    theme: { colors },
    rt,
  } = useUnistyles();
  const base = rt.themeName === "dark" ? DarkTheme : DefaultTheme;
  const navigationColors = {
    primary: colors.accent,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.line,
    notification: colors.caution,
  };
  // The same typeface as all other text. In the browser the router would name another.
  const font = { fontFamily: "System", fontWeight: "600" } as const;
  const fonts =
    Platform.OS === "web" ? { regular: font, medium: font, bold: font, heavy: font } : base.fonts;
  useFonts(Glyphs.font);

  useEffect(() => {
    if (stage === "due" && !isSignInPopup) void launch();
    else if (stage !== "loading") SplashScreen.hide();
  }, [stage]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...base, fonts, colors: navigationColors }}>
        <StatusBar style="auto" />
        <View style={styles.window}>
          <View style={styles.column}>
            {stage === "ready" && children}
            {obstacle && <Welcome {...obstacle} />}
          </View>
        </View>
        <ConfirmHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: { flex: 1, alignItems: "center", backgroundColor: theme.colors.page },
  column: { flex: 1, width: "100%", _web: { maxWidth: theme.size.page } },
}));
