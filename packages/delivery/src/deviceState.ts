/** The phone's situation, and what the outbox reports in return. */

import type { Connection } from "./platform";

export type DeviceState = { connection: Connection; wifiOnly: boolean; foreground: boolean };

export type SendProgress =
  | { kind: "connecting" }
  | { kind: "preparing" | "uploading"; fraction: number }
  | { kind: "waiting"; reason: "offline" | "wifiOnly" | "unreachable" }
  /** The network is there, and something else holds up the whole queue. */
  | { kind: "waiting"; reason: "heldUp"; message: string; at: number | null }
  | { kind: "retrying"; at: number };

/** Why nothing may be uploaded now, or null if it may. */
export function uploadBlocker({
  connection,
  wifiOnly,
}: DeviceState): "offline" | "wifiOnly" | null {
  if (connection === "offline") return "offline";
  return wifiOnly && connection === "cellular" ? "wifiOnly" : null;
}

/** Whether a change gives a reason to ask the office again without waiting for a timer. */
export function isWorthRetryingNow(before: DeviceState, after: DeviceState): boolean {
  return (
    (after.foreground && !before.foreground) ||
    after.connection !== before.connection ||
    after.wifiOnly !== before.wifiOnly
  );
}
