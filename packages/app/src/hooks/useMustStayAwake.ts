import { useValue } from "@legendapp/state/react";
import { useAccount } from "./useAccount";

/** A screen that locks would end a take or a playback, and suspend the encoder. */
export function useMustStayAwake(): boolean {
  const { sendProgress$, recordings } = useAccount();
  return useValue(
    () =>
      recordings.takeRunning$.get() ||
      recordings.playing$.get() ||
      Object.values(sendProgress$.get()).some((it) => "fraction" in it || it.kind === "connecting"),
  );
}
