import { SCRATCH_FOLDER } from "@dictation/protocol";
import { shareAsync } from "expo-sharing";
import uuid from "react-native-uuid";
import type { ShareText } from "./contracts";
import { writableFileAt } from "./dataFolder";

/** Leaves its file to the sweep, since the other app may read it after the sheet has closed. */
export const shareText: ShareText = async (text) => {
  const file = writableFileAt(`${SCRATCH_FOLDER}/${uuid.v4()}/Memo.txt`);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: "text/plain", UTI: "public.plain-text" });
};
