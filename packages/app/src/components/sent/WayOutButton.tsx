import type { Dictation, WayOut } from "@dictation/delivery";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useAccount } from "../../hooks/useAccount";
import { useCopyToDrafts } from "../../hooks/useDelivery";
import { useTask } from "../../hooks/useTask";
import { removeQuestion } from "../../state/sending/questions";
import { wayOutWording } from "../../state/sending/wayOutWording";
import { Button } from "../../ui/Button";
import { confirm } from "../../ui/Confirm";
import { Txt } from "../../ui/Txt";

const LOOKS = {
  retry: "main",
  backToDrafts: "soft",
  copyToDrafts: "soft",
  remove: "danger",
} as const;

export function WayOutButton({ way, dictation }: { way: WayOut; dictation: Dictation }): ReactNode {
  const { drafts, outbox } = useAccount();
  const copyToDrafts = useCopyToDrafts();
  const [busy, run] = useTask();
  const { id, kind } = dictation;
  const { label, hint } = wayOutWording(way, dictation);
  const actions: Record<WayOut, () => Promise<void>> = {
    retry: () => outbox.retry(id),
    backToDrafts: () => outbox.returnToDrafts(id),
    async copyToDrafts() {
      await copyToDrafts(id);
      router.dismissTo(kind === "memo" ? "/memos" : "/");
    },
    async remove() {
      if (await confirm(removeQuestion(dictation))) await drafts.delete(id);
    },
  };
  return (
    <>
      <Button look={LOOKS[way]} label={label} disabled={busy} onPress={() => run(actions[way])} />
      {hint ? (
        <Txt kind="detail" color="muted">
          {hint}
        </Txt>
      ) : null}
    </>
  );
}
