/** What the author does with a draft, beyond recording and typing. */
import type { Attachment } from "@dictation/delivery";
import { LIMITS, type Recipient, turnsByKey } from "@dictation/protocol";
import { observable } from "@legendapp/state";
import { newId } from "../../services/device/ids";
import { toSmallJpeg } from "../../services/device/photoPicker";
import { adoptFile, discardFile, disk } from "../../services/storage/files";
import { counted } from "../../ui/format";
import type { Account } from "../session/account";
import { settings } from "../session/settings";
import type { Dictations } from "./dictations";
import { idsIn, emptyDraft, type DraftSource } from "./emptyDraft";

export const NOT_AN_IMAGE =
  "That file is not an image that can be read. Choose a JPEG or PNG photo.";

const inTurn = turnsByKey();
/** By draft, how many photos are still being resized. */
export const photosUnderWay$ = observable<Record<string, number>>({});

export async function createDraft(dictations: Dictations, source: DraftSource): Promise<string> {
  return (await dictations.add(emptyDraft(newId(), source, settings.get().quality, new Date()))).id;
}

/** Waits for photos that are being resized, so that none is left behind. */
export function sendDraft({ outbox }: Account, id: string, recipients: Recipient[]): Promise<void> {
  return inTurn(id, () => outbox.send(id, recipients));
}

/** Attaches every photo that it can, then rejects if there was one that it could not. */
export function attachPhotos(dictations: Dictations, id: string, uris: string[]): Promise<void> {
  return inTurn(id, async () => {
    const failures: unknown[] = [];
    for (const [index, uri] of uris.entries()) {
      const left = uris.length - index;
      if (dictations.require(id).attachments.length >= LIMITS.photos) {
        throw new Error(
          `A dictation has at most ${LIMITS.photos} photos, so ${counted(left, "photo")} could not be added.`,
        );
      }
      photosUnderWay$[id]!.set(left);
      await attachPhoto(dictations, id, uri).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  }).finally(() => {
    photosUnderWay$[id]!.delete();
    uris.forEach(discardFile);
  });
}

export async function removePhoto(
  dictations: Dictations,
  id: string,
  photo: Attachment,
): Promise<void> {
  await dictations.editDraft(id, ({ attachments }) => ({
    attachments: attachments.filter((it) => it.id !== photo.id),
  }));
  await disk.remove(photo.path);
}

async function attachPhoto(dictations: Dictations, draftId: string, uri: string): Promise<void> {
  const jpeg = await toSmallJpeg(uri).catch((cause: unknown) => {
    throw new Error(NOT_AN_IMAGE, { cause });
  });
  const id = newId();
  const path = `${dictations.folderOf(draftId)}/photos/${id}.jpg`;
  try {
    await adoptFile(jpeg, path);
    const photo: Attachment = { id, type: "photo", path, sizeBytes: await disk.size(path) };
    await dictations.editDraft(draftId, ({ attachments }) => ({
      attachments: [...attachments, photo],
    }));
  } catch (error) {
    await disk.remove(path);
    throw error;
  }
}

/** There is always one memo to record into. */
export function ensureMemoDraft(dictations: Dictations): Promise<void> {
  return inTurn("memo", async () => {
    if (idsIn("memoDrafts", dictations.all()).length === 0) await createDraft(dictations, "memo");
  });
}
