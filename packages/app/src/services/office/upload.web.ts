import type { SendFile } from "@dictation/delivery";
import { LIMITS } from "@dictation/protocol";
import { opfs } from "../storage/files.web";

/** XMLHttpRequest, because `fetch` reports no upload progress. */
export const sendFile: SendFile = async ({ url, headers, path, signal, onProgress }) => {
  const body = await opfs.file(path);
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        retryAfter: request.getResponseHeader("Retry-After"),
      });
    request.onprogress = ({ loaded }) => {
      if (loaded <= LIMITS.replyBytes) return;
      resolve({ status: request.status, body: "" });
      request.abort();
    };
    request.onerror = request.onabort = () => reject(new Error("The transfer broke off."));
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
};
