/** For a dictation that the office may hold, and that can therefore be edited only under a new id. */

import { appendFile, asDraft, withLog, type Dictation } from "@dictation/delivery";
import type { Disk } from "@dictation/storage";
import type { Dictations } from "../dictations/dictations";
import type { Recordings } from "../recorder/recordings";

const NO_ROOM = "There is not enough free storage for a copy. Free some, then try again.";
/** The edits go first. Takes without them, which a kill could leave, would bring back what was cut. */
const RECORDING_FOLDERS = ["edits", "takes"];

export interface CopyParts {
  dictations: Dictations;
  recordings: Recordings;
  disk: Disk;
}

/** An acknowledged dictation's takes may have gone to make room. */
export async function hasTakes(
  { dictations, disk }: CopyParts,
  dictation: Dictation,
): Promise<boolean> {
  return (await disk.list(dictations.recordingFolderOf(dictation))).includes("takes");
}

export function copyToDrafts(parts: CopyParts, id: string, copyId: string): Promise<void> {
  const { dictations, recordings, disk } = parts;
  const inCopy = (path: string): string =>
    path.replace(dictations.folderOf(id), dictations.folderOf(copyId));

  return recordings.onceClosed(id, async () => {
    const original = dictations.require(id);
    const paths = await recordingFiles(disk, dictations.recordingFolderOf(original));
    paths.push(...original.attachments.map(({ path }) => path));
    const sizes = await Promise.all(paths.map((path) => disk.size(path)));
    if (!(await recordings.makeRoom(sizes.reduce((sum, size) => sum + size, 0))))
      throw new Error(NO_ROOM);
    const attachments = original.attachments.map((it) => ({ ...it, path: inCopy(it.path) }));
    await dictations.add(
      { ...asDraft(original, Date.now()), id: copyId, attachments },
      async () => {
        for (const path of paths) {
          const target = await disk.openToAppend(inCopy(path));
          await appendFile(disk, path, target).finally(target.close);
        }
      },
    );
    await dictations.update(id, (it) => withLog(it, { wasCopied: true }));
  });
}

async function recordingFiles(disk: Disk, folder: string): Promise<string[]> {
  const names = (await disk.list(folder)).filter((name) => !RECORDING_FOLDERS.includes(name));
  for (const inner of RECORDING_FOLDERS)
    names.push(...(await disk.list(`${folder}/${inner}`)).map((name) => `${inner}/${name}`));
  return names.map((name) => `${folder}/${name}`);
}
