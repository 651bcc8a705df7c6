import type { PropsWithChildren, ReactNode } from "react";
import { LinkedContext } from "../../hooks/useAccount";
import { useMustStayAwake } from "../../hooks/useMustStayAwake";
import { useLink, useOpenAccount } from "../../hooks/useSession";
import { Awake } from "../../ui/Awake";

/** Gives screens the open account, and takes them all away with it. */
export function AccountFrame({ children }: PropsWithChildren): ReactNode {
  const account = useOpenAccount();
  const { office, pairing } = useLink();
  if (!account || !office || !pairing) return null;
  return (
    <LinkedContext value={{ account, pairing, serverUrl: office.serverUrl }}>
      {children}
      <AwakeWhileBusy />
    </LinkedContext>
  );
}

function AwakeWhileBusy(): ReactNode {
  return useMustStayAwake() && <Awake />;
}
