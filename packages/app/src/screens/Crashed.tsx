import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { Welcome } from "../components/shell/Welcome";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

export default function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Welcome title="Something went wrong" text="Your dictations are safe on this device.">
      <Note tone="error" text={error.message} />
      <Button label="Try again" onPress={retry} />
    </Welcome>
  );
}
