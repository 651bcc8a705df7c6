import { AccountFrame } from "@dictation/app/components/shell/AccountFrame";
import { closeButton, useHeaderOptions } from "@dictation/app/components/shell/Header";
import { withProblemBanner } from "@dictation/app/components/shell/ProblemBanner";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

export const unstable_settings = { anchor: "(tabs)" };

const RECORDER = "draft/[id]/index";

export default function AccountLayout(): ReactNode {
  return (
    <AccountFrame>
      <Stack
        screenOptions={useHeaderOptions("pushed")}
        screenLayout={(screen) =>
          // The Recorder has its own place for the banner, where it moves no key.
          screen.route.name === RECORDER ? screen.children : withProblemBanner(screen)
        }
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Back" }} />
        <Stack.Screen
          name="templates"
          options={{ title: "Templates", presentation: "modal", headerLeft: closeButton }}
        />
        {/* A swipe across the waveform scrubs; only one from the edge goes back. */}
        <Stack.Screen name={RECORDER} options={{ title: "", fullScreenGestureEnabled: false }} />
        <Stack.Screen name="draft/[id]/details" options={{ title: "Details" }} />
        <Stack.Screen name="draft/[id]/scan" options={{ title: "Scan barcode" }} />
        <Stack.Screen name="draft/[id]/send" options={{ title: "Send" }} />
        <Stack.Screen name="dictation/[id]" options={{ title: "" }} />
        <Stack.Screen name="photo/[id]/[photoId]" options={{ title: "Photo" }} />
      </Stack>
    </AccountFrame>
  );
}
