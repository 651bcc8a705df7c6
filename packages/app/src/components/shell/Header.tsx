/** The header options that every stack shares. */

import { router, type NativeStackNavigationOptions } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { Platform, View, useWindowDimensions, type TextStyle } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { IconButton } from "../../ui/Button";
import { Icon, type IconName } from "../../ui/Icon";
import { Tap } from "../../ui/Tap";
import { TIGHT_TEXT, Txt } from "../../ui/Txt";

const IS_WEB = Platform.OS === "web";

export function useHeaderOptions(level: "tab" | "pushed"): NativeStackNavigationOptions {
  const { colors, type, size } = useUnistyles().theme;
  // The browser's header would let a long title run under its buttons.
  const titleRoom: TextStyle = {
    maxWidth: Math.min(size.page, useWindowDimensions().width) - 3.75 * size.touch,
  };
  const shared = { headerShadowVisible: false, headerTintColor: colors.text };
  if (level === "tab") {
    return {
      ...shared,
      headerLargeTitleEnabled: true,
      headerTitleStyle: IS_WEB ? type.figure : undefined,
    };
  }
  return {
    ...shared,
    // The Recorder does not scroll, so it may not lie under a see-through header.
    headerTransparent: false,
    headerStyle: { backgroundColor: colors.page },
    headerTitleStyle: [type.heading, IS_WEB && titleRoom],
    headerBackButtonDisplayMode: "minimal",
    headerLeft: IS_WEB
      ? () => (
          <HeaderSlot>
            <IconButton label="Back" icon="arrow-left" takesDoubleTap onPress={goBack} />
          </HeaderSlot>
        )
      : undefined,
  };
}

/** A page that was opened by its address has nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** A phone's header brings its own margins; the browser's has none. */
function HeaderSlot({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.slot}>{children}</View>;
}

/** A screen's main action: a filled icon, or a filled word. */
export function HeaderAction({
  label,
  icon,
  onPress,
}: {
  label: string;
  icon?: IconName;
  onPress(): void;
}): ReactNode {
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.action}>
      {icon ? (
        <Icon name={icon} color="onAccent" />
      ) : (
        <Txt {...TIGHT_TEXT} kind="title" color="onAccent" style={styles.word}>
          {label}
        </Txt>
      )}
    </Tap>
  );
}

export function closeButton(): ReactNode {
  return (
    <HeaderSlot>
      <IconButton label="Close" icon="close" onPress={goBack} />
    </HeaderSlot>
  );
}

/** The browser's stand-in for pull-to-refresh. */
export function refreshButton(
  refreshing: boolean,
  refresh: () => void,
): NativeStackNavigationOptions["headerRight"] {
  if (!IS_WEB) return undefined;
  return () => (
    <HeaderSlot>
      <IconButton label="Refresh" icon="refresh" disabled={refreshing} onPress={refresh} />
    </HeaderSlot>
  );
}

const styles = StyleSheet.create((theme) => ({
  action: {
    alignItems: "center",
    marginRight: IS_WEB ? theme.space.lg : 0,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.accent,
  },
  word: { paddingHorizontal: theme.space.lg },
  slot: { marginHorizontal: IS_WEB ? theme.space.sm : 0 },
}));
