import type { Attachment } from "@dictation/delivery";
import { LIMITS } from "@dictation/protocol";
import { observable } from "@legendapp/state";
import AsyncLock from "async-lock";
import type { PickedPhoto } from "../../services/device/contracts";
import { newId } from "../../services/device/ids";
import { photoPicker } from "../../services/device/photoPicker";
import { adoptFile, discardFile, disk } from "../../services/storage/files";
import type { Dictations } from "./dictations";
import { leftOutText } from "./photoWording";

/** Attaches photos to one account's drafts. */
export class DraftPhotos {
  /** By draft, how many photos are still being resized. */
  readonly underWay$ = observable<Record<string, number>>({});
  private readonly lock = new AsyncLock();

  constructor(private readonly dictations: Dictations) {}

  /** Attaches every photo that it can, then rejects if there was one that it could not. */
  attach(id: string, picked: PickedPhoto[]): Promise<void> {
    return this.afterResizing(id, async () => {
      const unreadable: PickedPhoto[] = [];
      let left = picked.length;
      for (const photo of picked) {
        if (this.dictations.require(id).attachments.length >= LIMITS.photos) break;
        this.underWay$[id]!.set(left--);
        await photoPicker.toSmallJpeg(photo.uri).then(
          (jpeg) => this.attachOne(id, jpeg),
          () => unreadable.push(photo),
        );
      }
      const problem = leftOutText(unreadable, left);
      if (problem) throw new Error(problem);
    }).finally(() => {
      this.underWay$[id]!.delete();
      for (const { uri } of picked) discardFile(uri);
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

  private async attachOne(draftId: string, jpeg: string): Promise<void> {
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
