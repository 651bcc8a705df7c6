import type { ReactNode } from "react";
import { LinkActions } from "../components/shell/LinkActions";
import { Welcome } from "../components/shell/Welcome";
import { useLink } from "../hooks/useSession";
import { useTask } from "../hooks/useTask";
import { changeAddress, signIn } from "../state/session/linking";
import { Button } from "../ui/Button";
import { officeName } from "../ui/format";

export default function SignIn(): ReactNode {
  const { office } = useLink();
  const [busy, run] = useTask();
  if (!office) return null;
  return (
    <Welcome
      title="Your office account"
      text={`You type your password on the page of ${officeName(office.serverUrl)}. This app never sees it.`}
    >
      <LinkActions>
        <Button label="Sign in" disabled={busy} onPress={() => run(() => signIn(office))} />
        <Button
          look="soft"
          label="Use another office"
          disabled={busy}
          onPress={() => run(changeAddress)}
        />
      </LinkActions>
    </Welcome>
  );
}
