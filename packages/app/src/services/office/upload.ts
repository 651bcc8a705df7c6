import type { SendFile } from "@dictation/delivery";
import { UploadType } from "expo-file-system";
import { fileAt } from "../storage/dataFolder";

export const sendFile: SendFile = ({ url, headers, path, signal, wifiOnly, onProgress }) =>
  new Promise((resolve, reject) => {
    // The native task forgets a cancel that overtakes its start, and offline iOS would then wait for days.
    signal.addEventListener("abort", () => reject(new Error("The upload was aborted.")));
    fileAt(path)
      .upload(url, {
        httpMethod: "POST",
        uploadType: UploadType.BINARY_CONTENT,
        // On iOS a background transfer goes on in the author's pocket, over mobile data too.
        sessionType: wifiOnly ? "foreground" : "background",
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
      })
      .then(({ status, body, headers: replyHeaders }) => {
        resolve({ status, body, retryAfter: new Headers(replyHeaders).get("Retry-After") });
      })
      .catch(reject);
  });
