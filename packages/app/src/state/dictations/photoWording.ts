import { LIMITS } from "@dictation/protocol";
import type { PhotoSource, PickedPhoto } from "../../services/device/contracts";
import { counted } from "../../ui/format";

export interface PhotoStatus {
  underWay: number;
  room: number;
  denied: Record<PhotoSource, boolean>;
}

export function photoHint(
  { underWay, room, denied }: PhotoStatus,
  permissionHelp: string,
): string | undefined {
  if (underWay > 0) return `Adding ${counted(underWay, "photo")}…`;
  if (room <= 0) return `Limit reached: a dictation has at most ${LIMITS.photos} photos.`;
  if (denied.camera) return `Camera access is off. ${permissionHelp}`;
  if (denied.library) return `Photo library access is off. ${permissionHelp}`;
}

/** Why some of the picked files were left out. Empty if none was. */
export function leftOutText(unreadable: PickedPhoto[], pastLimit: number): string {
  const names = unreadable.map(({ name }) => (name ? `“${name}”` : "a file")).join(", ");
  return [
    names && `Could not add ${names}: not an image that can be read. Choose a JPEG or PNG photo.`,
    pastLimit &&
      `A dictation has at most ${LIMITS.photos} photos, so ${counted(pastLimit, "photo")} could not be added.`,
  ]
    .filter(Boolean)
    .join(" ");
}
