import type { ShareText } from "./contracts";

/** Desktop browsers have no share sheet to rely on, so the text is saved as a file. */
export const shareText: ShareText = async (text) => {
  const href = URL.createObjectURL(new Blob([text], { type: "text/plain;charset=utf-8" }));
  Object.assign(document.createElement("a"), { href, download: "memo.txt" }).click();
  URL.revokeObjectURL(href);
};
