import { AccountFrame } from "@dictation/app/components/shell/AccountFrame";
import { closeButton, useHeaderOptions } from "@dictation/app/components/shell/Header";
import { withProblemBanner } from "@dictation/app/components/shell/ProblemBanner";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

export const unstable_settings = { anchor: "(tabs)" };

/** Each tab has a stack of its own, and the Recorder has no height to spare for a banner. */
const SHOW_PROBLEMS_THEMSELVES = ["(tabs)", "draft/[id]/index"];

export default function AccountLayout(): ReactNode {
  return (
    <AccountFrame>
      <Stack
        screenOptions={useHeaderOptions("pushed")}
        screenLayout={(screen) =>
          SHOW_PROBLEMS_THEMSELVES.includes(screen.route.name)
            ? screen.children
            : withProblemBanner(screen)
        }
      >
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
        <Stack.Screen name="draft/[id]/scan" options={{ title: "Scan barcode" }} />
        <Stack.Screen name="draft/[id]/send" options={{ title: "Send" }} />
        <Stack.Screen name="dictation/[id]" options={{ title: "" }} />
        <Stack.Screen name="photo/[id]/[photoId]" options={{ title: "Photo" }} />
      </Stack>
    </AccountFrame>
  );
}
