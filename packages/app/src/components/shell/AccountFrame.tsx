import { useValue } from "@legendapp/state/react";
import { useKeepAwake } from "expo-keep-awake";
import type { PropsWithChildren, ReactNode } from "react";
import { LinkedContext, useAccount } from "../../hooks/useAccount";
import { currentAccount, link } from "../../state/session/link";

/** Gives screens the open account, and takes them all away with it. */
export function AccountFrame({ children }: PropsWithChildren): ReactNode {
  const account = useValue(currentAccount);
  const { office, pairing } = useValue(link.get);
  if (!account || !office || !pairing) return null;
  return (
    <LinkedContext value={{ account, pairing, serverUrl: office.serverUrl }}>
      {children}
      <AwakeWhileBusy />
    </LinkedContext>
  );
}

/** A screen that locks would end a take, and suspend the encoder. */
function AwakeWhileBusy(): ReactNode {
  const { sendProgress$, recordings } = useAccount();
  const isBusy = useValue(
    () =>
      recordings.takeRunning$.get() ||
      Object.values(sendProgress$.get()).some((it) => "fraction" in it),
  );
  return isBusy && <Awake />;
}

function Awake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
