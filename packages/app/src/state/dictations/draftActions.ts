import type { Dictation, Outbox } from "@dictation/delivery";
import type { PairReply, Recipient, Template } from "@dictation/protocol";
import AsyncLock from "async-lock";
import { newId } from "../../services/device/ids";
import type { Recordings } from "../recorder/recordings";
import type { SavedSettings } from "../session/settings";
import type { Dictations } from "./dictations";
import type { DraftPhotos } from "./draftPhotos";
import { draftAfter, emptyDraft, isBlank, sourceOf, type DraftSource } from "./emptyDraft";

interface AccountParts {
  dictations: Dictations;
  recordings: Recordings;
  photos: DraftPhotos;
  outbox: Outbox;
  settings: SavedSettings;
}

/** How one account's drafts begin and end. */
export class DraftActions {
  private readonly lock = new AsyncLock();

  constructor(private readonly parts: AccountParts) {}

  async create(source: DraftSource): Promise<string> {
    return (await this.parts.dictations.add(this.freshDraft(source))).id;
  }

  /** A memo to record into. One is made only if none is empty. */
  emptyMemo(): Promise<string> {
    return this.lock.acquire("memo", async () => {
      const empty = this.parts.dictations
        .all()
        .find((it) => it.kind === "memo" && it.state === "draft" && it.durationMs === 0);
      return empty?.id ?? this.create("memo");
    });
  }

  /** Ends a running take and waits for photos that are being resized, so nothing is left behind. */
  send(id: string, recipients: Recipient[]): Promise<void> {
    const { photos, recordings, outbox } = this.parts;
    return photos.afterResizing(id, async () =>
      outbox.send(id, recipients, await recordings.freeze(id)),
    );
  }

  /** Returns the next draft's id. That is made first, so that any failure means that nothing was sent. */
  async sendAndNext(draft: Dictation, { profile, templates }: PairReply): Promise<string> {
    const next = draftAfter(draft, this.freshDraft(sourceOf(draft, templates)));
    await this.parts.dictations.add(next);
    await this.send(draft.id, profile.recipients);
    return next.id;
  }

  /** Discards the drafts that were left with no details and no audio, not even to undo. */
  async discardBlank(templates: Template[]): Promise<void> {
    const { dictations, recordings, photos } = this.parts;
    const blank = dictations.all().filter((it) => isBlank(it, templates));
    for (const { id } of blank) {
      await photos.afterResizing(id, () =>
        recordings.withDraft(id, async ({ history: { list, undo, redo }, hasNews }) => {
          const isUnused = list.length + undo.length + redo.length === 0 && !hasNews;
          if (isUnused && isBlank(dictations.require(id), templates)) await dictations.remove(id);
        }),
      );
    }
  }

  delete(id: string): Promise<void> {
    const { dictations, recordings } = this.parts;
    return recordings.onceClosed(id, () => dictations.remove(id));
  }

  private freshDraft(source: DraftSource): Dictation {
    return emptyDraft(newId(), source, this.parts.settings.get().quality, new Date());
  }
}
