import { wasDropped, type Dictation, type WayOut } from "@dictation/delivery";

export function wayOutWording(way: WayOut, dictation: Dictation): { label: string; hint?: string } {
  const isMemo = dictation.kind === "memo";
  const isDropped = wasDropped(dictation);
  switch (way) {
    case "retry":
      return { label: isDropped ? "Send again" : "Retry" };
    case "backToDrafts":
      return { label: isMemo ? "Take back" : "Back to Drafts" };
    case "copyToDrafts":
      return {
        label: isMemo ? "Take back a copy" : "Copy to Drafts",
        hint: isDropped
          ? undefined
          : "The office may already have this one, and would get the copy as a second.",
      };
    case "remove":
      return { label: dictation.state === "failed" ? "Remove" : "Remove from this device" };
  }
}
