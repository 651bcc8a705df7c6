import type { Disk, GrowingFile } from "@dictation/storage";
import { Directory, File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { nativeModule } from "../device/nativeModule";
import type { AdoptFile, ClaimStorage, DiscardFile, LendFile } from "./contracts";
import { ensureFolder, fileAt, folderAt, writableFileAt } from "./dataFolder";

/** Where the picker, the manipulator and the camera leave their copies of a photo. */
const PHOTO_CACHES = ["ImagePicker", "ImageManipulator", "Camera"];

export const disk: Disk = {
  async size(path: string): Promise<number> {
    return fileAt(path).size;
  },

  async read(path: string, offset: number, target: Uint8Array): Promise<number> {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      const bytes = await handle.readBytes(target.length);
      target.set(bytes);
      return bytes.length;
    } finally {
      handle.close();
    }
  },

  async append(path: string, bytes: Uint8Array): Promise<void> {
    const handle = openAtEnd(fileAt(path));
    await handle.writeBytes(bytes).finally(() => handle.close());
  },

  async openToAppend(path: string): Promise<GrowingFile> {
    const file = fileAt(path);
    const handle = openAtEnd(file);
    return {
      append: async (bytes) => handle.writeBytes(bytes),
      async close() {
        handle.close();
        // It can take seconds, and fails for a file that has been removed since.
        void Promise.allSettled([nativeModule().flushFile(file.uri)]);
      },
    };
  },

  async list(path: string): Promise<string[]> {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  async remove(path: string): Promise<void> {
    deleteIfPresent(fileAt(path));
    deleteIfPresent(folderAt(path));
  },

  async sha256(path: string): Promise<string> {
    return fileAt(path).digest("SHA-256");
  },

  async freeBytes(): Promise<number> {
    return Paths.availableDiskSpace;
  },
};

export const claimStorage: ClaimStorage = async () => {
  const root = folderAt("");
  ensureFolder(root);
  if (Platform.OS === "ios") await nativeModule().excludeFromBackup(root.uri);
  for (const name of PHOTO_CACHES) deleteIfPresent(new Directory(Paths.cache, name));
};

export const lendFile: LendFile = async (path) => ({ uri: fileAt(path).uri, release: () => {} });

export const adoptFile: AdoptFile = async (uri, path) => new File(uri).move(writableFileAt(path));

export const discardFile: DiscardFile = (uri) => deleteIfPresent(new File(uri));

/** Not `file.write`: on iOS it appends with a call that a full disk turns into a crash. */
function openAtEnd(file: File): FileHandle {
  if (!file.exists) file.create({ intermediates: true });
  return file.open(FileMode.Append);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
