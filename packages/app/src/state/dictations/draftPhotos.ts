import type { Attachment } from "@dictation/delivery";
import { LIMITS } from "@dictation/protocol";
import { observable } from "@legendapp/state";
import AsyncLock from "async-lock";
import { newId } from "../../services/device/ids";
import { toSmallJpeg } from "../../services/device/photoPicker";
import { adoptFile, discardFile, disk } from "../../services/storage/files";
import { counted } from "../../ui/format";
import type { Dictations } from "./dictations";

export const NOT_AN_IMAGE =
  "That file is not an image that can be read. Choose a JPEG or PNG photo.";

/** Attaches photos to one account's drafts. */
export class DraftPhotos {
  /** By draft, how many photos are still being resized. */
  readonly underWay$ = observable<Record<string, number>>({});
  private readonly lock = new AsyncLock();

  constructor(private readonly dictations: Dictations) {}

  /** Attaches every photo that it can, then rejects if there was one that it could not. */
  attach(id: string, uris: string[]): Promise<void> {
    return this.afterResizing(id, async () => {
      const failures: unknown[] = [];
      for (const [index, uri] of uris.entries()) {
        const left = uris.length - index;
        if (this.dictations.require(id).attachments.length >= LIMITS.photos) {
          throw new Error(
            `A dictation has at most ${LIMITS.photos} photos, so ${counted(left, "photo")} could not be added.`,
          );
        }
        this.underWay$[id]!.set(left);
        await this.attachOne(id, uri).catch((error: unknown) => failures.push(error));
      }
      if (failures.length > 0) throw failures[0];
    }).finally(() => {
      this.underWay$[id]!.delete();
      uris.forEach(discardFile);
    });
  }

  async remove(id: string, photo: Attachment): Promise<void> {
    await this.dictations.editDraft(id, ({ attachments }) => ({
      attachments: attachments.filter((it) => it.id !== photo.id),
    }));
    await disk.remove(photo.path);
  }

  afterResizing<Result>(id: string, job: () => Promise<Result>): Promise<Result> {
    return this.lock.acquire(id, job);
  }

  private async attachOne(draftId: string, uri: string): Promise<void> {
    const jpeg = await toSmallJpeg(uri).catch((cause: unknown) => {
      throw new Error(NOT_AN_IMAGE, { cause });
    });
    const id = newId();
    const path = `${this.dictations.folderOf(draftId)}/photos/${id}.jpg`;
    try {
      await adoptFile(jpeg, path);
      const photo: Attachment = { id, type: "photo", path, sizeBytes: await disk.size(path) };
      await this.dictations.editDraft(draftId, ({ attachments }) => ({
        attachments: [...attachments, photo],
      }));
    } catch (error) {
      await disk.remove(path);
      throw error;
    }
  }
}
