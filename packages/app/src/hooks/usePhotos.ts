import type { Dictation } from "@dictation/delivery";
import { LIMITS } from "@dictation/protocol";
import { useValue } from "@legendapp/state/react";
import { useEffect, useState } from "react";
import type { PhotoSource } from "../services/device/contracts";
import { photoPicker } from "../services/device/photoPicker";
import type { PhotoStatus } from "../state/dictations/photoWording";
import { reportProblem } from "../state/session/problems";
import { useAccount } from "./useAccount";
import { useIsForeground } from "./useSession";

/** Adds photos to a draft. If the camera is refused, the library opens in its place. */
export function usePhotos({
  id,
  attachments,
}: Dictation): [status: PhotoStatus, add: (source: PhotoSource) => Promise<void>] {
  const { photos } = useAccount();
  const underWay = useValue(() => photos.underWay$[id]!.get()) ?? 0;
  const room = LIMITS.photos - attachments.length - underWay;
  const foreground = useIsForeground();
  const [denied, setDenied] = useState({ camera: false, library: false });

  useEffect(() => {
    if (foreground) photoPicker.deniedSources().then(setDenied, reportProblem);
  }, [foreground]);

  async function add(source: PhotoSource): Promise<void> {
    const picked = await photoPicker.pick(source, room);
    if (picked) return photos.attach(id, picked);
    setDenied({ ...denied, camera: true });
    if (!denied.library) await add("library");
  }

  return [{ underWay, room, denied }, add];
}
