import type { Dictation, SendProgress } from "@dictation/delivery";
import { useValue } from "@legendapp/state/react";
import { recipientName } from "../state/dictations/labels";
import { useAccount, useLinked } from "./useAccount";

export function useRecipientName({ kind, recipientId }: Dictation): string {
  const { recipients } = useLinked().pairing.profile;
  return kind === "memo" ? "Yourself" : recipientName(recipients, recipientId);
}

export function useSendProgress(id: string): SendProgress | undefined {
  const { sendProgress$ } = useAccount();
  return useValue(() => sendProgress$[id]!.get());
}
