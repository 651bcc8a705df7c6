import { AppFrame } from "@dictation/app/components/shell/AppFrame";
import { useLink, useOpenAccount } from "@dictation/app/hooks/useSession";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

export { default as ErrorBoundary } from "@dictation/app/screens/Crashed";

const ROUTES = { address: "link", signIn: "sign-in", linked: "(account)" };

/** Exactly one of the three is open at a time, and the link's state says which. */
export default function RootLayout(): ReactNode {
  const { step } = useLink();
  const open = ROUTES[useOpenAccount() ? "linked" : step];
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        {Object.values(ROUTES).map((name) => (
          <Stack.Protected key={name} guard={name === open} redirectTo={{ name: open }}>
            <Stack.Screen name={name} />
          </Stack.Protected>
        ))}
      </Stack>
    </AppFrame>
  );
}
