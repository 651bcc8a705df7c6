import { useValue } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Note } from "../components/Note";
import { Welcome } from "../components/Welcome";
import { changeAddress, link, linkProblem$, signIn } from "../state/link";
import { useTask } from "../state/useTask";
import { officeName } from "../ui/format";

export default function SignIn(): ReactNode {
  const office = useValue(() => link.get().office);
  const problem = useValue(linkProblem$);
  const [busy, run] = useTask();
  if (!office) return null;
  return (
    <Welcome
      title="Your office account"
      text={`You type your password on the page of ${officeName(office.serverUrl)}. This app never sees it.`}
    >
      {problem ? <Note tone="error" text={problem} /> : null}
      <Button label="Sign in" disabled={busy} onPress={() => run(() => signIn(office))} />
      <Button
        look="soft"
        label="Use another office"
        disabled={busy}
        onPress={() => run(changeAddress)}
      />
    </Welcome>
  );
}
