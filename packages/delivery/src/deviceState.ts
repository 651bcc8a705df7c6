/** The phone's situation, and what the outbox reports in return. */
import type { Connection } from "./platform";

export type Conditions = { connection: Connection; wifiOnly: boolean; foreground: boolean };

export type Activity =
  | { kind: "preparing" | "uploading"; fraction: number }
  | { kind: "waiting"; reason: "offline" | "wifiOnly" | "unreachable" | "vault" }
  | { kind: "retrying"; at: number };

/** Why nothing may be uploaded now, or null if it may. */
export function networkBar({ connection, wifiOnly }: Conditions): "offline" | "wifiOnly" | null {
  if (connection === "offline") return "offline";
  return wifiOnly && connection === "cellular" ? "wifiOnly" : null;
}

/** Whether a change gives a reason to ask the office again without waiting for a timer. */
export function isFreshChance(before: Conditions, after: Conditions): boolean {
  return (
    (after.foreground && !before.foreground) ||
    after.connection !== before.connection ||
    after.wifiOnly !== before.wifiOnly
  );
}
