import { SCRATCH_FOLDER } from "@dictation/storage";
import { shareAsync } from "expo-sharing";
import { writableFileAt } from "../storage/dataFolder";
import type { ShareText } from "./contracts";
import { newId } from "./ids";

/** Leaves its file to the sweep, since the other app may read it after the sheet has closed. */
export const shareText: ShareText = async (text) => {
  const file = writableFileAt(`${SCRATCH_FOLDER}/${newId()}/Memo.txt`);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text" });
};
