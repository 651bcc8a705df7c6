import type { ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useUnreadable } from "../../hooks/useDictations";
import { useTask } from "../../hooks/useTask";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Layout";
import { Txt } from "../../ui/Txt";

/** Stands in a list for a dictation whose record cannot be read. */
export function UnreadableRow({ id }: { id: string }): ReactNode {
  const { loader } = useAccount().dictations;
  const unreadable = useUnreadable(id);
  const [busy, run] = useTask();
  if (!unreadable) return null;
  const { entry, needsNewerApp } = unreadable;
  return (
    <Card edge="caution">
      <Txt kind="title">{needsNewerApp ? "Needs a newer app" : "Could not be read"}</Txt>
      <Txt kind="detail" color="muted">
        This dictation is kept as it is.{needsNewerApp && " Update the app to open it."}
      </Txt>
      {!needsNewerApp && (
        <Button
          look="soft"
          label="Try again"
          disabled={busy}
          onPress={() => run(() => loader.load([entry]))}
        />
      )}
    </Card>
  );
}
