/** Turns the relative paths of our `Disk` into a phone's files. */

import { Directory, File, Paths } from "expo-file-system";

/** Joined to the documents folder at each use, since iOS can move an app's container. */
const DATA_FOLDER = "dictation";

export function fileAt(path: string): File {
  return new File(Paths.document, DATA_FOLDER, path);
}

export function folderAt(path: string): Directory {
  return new Directory(Paths.document, DATA_FOLDER, path);
}

export function ensureFolder(folder: Directory): void {
  folder.create({ intermediates: true, idempotent: true });
}

/** Makes the file's folder, which no native writer does by itself. */
export function writableFileAt(path: string): File {
  const file = fileAt(path);
  ensureFolder(file.parentDirectory);
  return file;
}
