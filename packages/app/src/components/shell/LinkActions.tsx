import type { PropsWithChildren, ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { useIsAskingOffice, useLinkProblem } from "../../hooks/useSession";
import { cancelLinkRequest } from "../../state/session/linking";
import { Button } from "../../ui/Button";
import { Card, Line } from "../../ui/Layout";
import { Note } from "../../ui/Note";
import { Txt } from "../../ui/Txt";

/** The buttons of a linking step under its last problem, or else the wait for the office. */
export function LinkActions({ children }: PropsWithChildren): ReactNode {
  const { colors } = useUnistyles().theme;
  const problem = useLinkProblem();
  if (useIsAskingOffice()) {
    return (
      <>
        <Card>
          <Line>
            <ActivityIndicator aria-label="Connecting" color={colors.accent} />
            <Txt fill>Connecting to your office…</Txt>
          </Line>
        </Card>
        <Button look="soft" label="Cancel" onPress={cancelLinkRequest} />
      </>
    );
  }
  return (
    <>
      {problem ? <Note tone="error" text={problem} /> : null}
      {children}
    </>
  );
}
