/** What to make of a dictation whose last save is lost, from its folder and from its copy alike. */

import type { Attachment, Dictation } from "@dictation/delivery";
import type { Disk } from "@dictation/storage";
import { emptyDraft } from "./emptyDraft";
import { titleOf } from "./labels";
import { isOpen } from "./listOrder";

const STATE_LOST =
  "Its last change was lost on this device, so sending has stopped. The office may already have it.";
/** A draft has none of these. */
const MADE_AFTER_SEND = ["audio.m4a", "recognized"];
const MOST_TITLES = 3;

/** `last` is the newest record that is left, if any is. */
export async function salvage(
  disk: Disk,
  { id, folder }: { id: string; folder: string },
  last: Dictation | undefined,
): Promise<Dictation> {
  if (last && !isOpen(last)) return last;
  const names = await disk.list(folder);
  const qualities = (["high", "standard"] as const).filter((it) =>
    names.includes(`recording-${it}`),
  );
  const known = last ?? {
    ...emptyDraft(id, "blank", "standard", new Date()),
    title: "Recovered dictation",
  };
  const dictation = {
    ...known,
    quality: qualities.includes(known.quality) ? known.quality : (qualities[0] ?? known.quality),
    attachments: await photosIn(disk, `${folder}/photos`, known.attachments),
    hasText: names.includes("recognized"),
  };
  if (known.state === "draft" && !MADE_AFTER_SEND.some((name) => names.includes(name)))
    return dictation;
  // It may have been delivered since, or taken back. Either way it must not go by itself.
  const delivery = known.delivery && { ...known.delivery, mayBeAtOffice: true };
  return { ...dictation, state: "failed", errorMessage: STATE_LOST, delivery };
}

export function lossNotice(salvaged: Dictation[]): string {
  const titles = salvaged.slice(-MOST_TITLES).map((it) => `“${titleOf(it)}”`);
  const more = salvaged.length > MOST_TITLES ? ` and ${salvaged.length - MOST_TITLES} more` : "";
  return `The last change to ${titles.join(", ")}${more} was lost, perhaps in a power cut. Check the details, and whether it was sent.`;
}

/** In the order in which they were attached, as far as that is known. */
async function photosIn(disk: Disk, folder: string, known: Attachment[]): Promise<Attachment[]> {
  const ids = (await disk.list(folder)).map((name) => name.replace(".jpg", ""));
  const photos = known.filter(({ id }) => ids.includes(id));
  for (const id of ids.filter((it) => !known.some((photo) => photo.id === it))) {
    const path = `${folder}/${id}.jpg`;
    const sizeBytes = await disk.size(path);
    if (sizeBytes > 0) photos.push({ id, type: "photo", path, sizeBytes });
  }
  return photos;
}
