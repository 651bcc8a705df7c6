import { useValue } from "@legendapp/state/react";
import { useAccount } from "./useAccount";

/** How many of a draft's photos are still being resized. */
export function usePhotosUnderWay(id: string): number {
  const { photos } = useAccount();
  return useValue(() => photos.underWay$[id]!.get()) ?? 0;
}
