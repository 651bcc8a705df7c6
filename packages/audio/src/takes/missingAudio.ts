/** Finds the audio that a list refers to and the disk no longer has. It plays as silence. */

import type { EditList, Range } from "../edit/editList";
import { soundEndOf, takeLength, type RecordingPlace } from "./takeFiles";

export class MissingAudio {
  /** By take, how many of its first samples are intact. */
  private readonly intact = new Map<number, number>();
  private isAnyMissing = false;

  /** Any take can be short. Only `recentTakes` are read, to see whether their ends were zeroed. */
  constructor(
    private readonly place: RecordingPlace,
    private readonly recentTakes: EditList,
  ) {}

  /** Looks at the file of each take once. */
  async find(list: EditList): Promise<Range[]> {
    for (const { take, start, length } of list) {
      if (!this.intact.has(take)) this.intact.set(take, await this.intactLength(take));
      this.isAnyMissing ||= start + length > this.intact.get(take)!;
    }
    return this.known(list);
  }

  /** As far as `find` has looked. */
  known(list: EditList): Range[] {
    if (!this.isAnyMissing) return [];
    const ranges: Range[] = [];
    let to = 0;
    for (const { take, start, length } of list) {
      to += length;
      const lost = start + length - (this.intact.get(take) ?? Infinity);
      if (lost > 0) ranges.push({ from: to - Math.min(length, lost), to });
    }
    return ranges;
  }

  private async intactLength(take: number): Promise<number> {
    const onDisk = await takeLength(this.place, take);
    const spoken = this.recentTakes.find((it) => it.take === take)?.length;
    return spoken ? soundEndOf(this.place, take, Math.min(spoken, onDisk)) : onDisk;
  }
}
