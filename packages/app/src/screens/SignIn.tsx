import type { ReactNode } from "react";
import { Welcome } from "../components/shell/Welcome";
import { useLink, useLinkProblem } from "../hooks/useSession";
import { useTask } from "../hooks/useTask";
import { changeAddress, signIn } from "../state/session/link";
import { Button } from "../ui/Button";
import { officeName } from "../ui/format";
import { Note } from "../ui/Note";

export default function SignIn(): ReactNode {
  const { office } = useLink();
  const problem = useLinkProblem();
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
