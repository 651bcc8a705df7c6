import { AccountFrame } from "@dictation/app/components/shell/AccountFrame";
import { closeButton, useHeaderOptions } from "@dictation/app/components/shell/Header";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

export const unstable_settings = { anchor: "(tabs)" };

export default function AccountLayout(): ReactNode {
  return (
    <AccountFrame>
      <Stack screenOptions={useHeaderOptions("pushed")}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Back" }} />
        <Stack.Screen
          name="templates"
          options={{ title: "Templates", presentation: "modal", headerLeft: closeButton }}
        />
        {/* A swipe across the waveform scrubs; only one from the edge goes back. */}
        <Stack.Screen
          name="draft/[id]/index"
          options={{ title: "", fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="draft/[id]/details" options={{ title: "Details" }} />
        <Stack.Screen name="draft/[id]/send" options={{ title: "Send" }} />
        <Stack.Screen name="dictation/[id]" options={{ title: "" }} />
      </Stack>
    </AccountFrame>
  );
}
