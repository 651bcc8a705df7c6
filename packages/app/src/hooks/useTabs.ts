import type { IconName } from "../ui/Icon";
import { useUndeliveredCount } from "./useDictations";

/** The tabs, for the native bar and the browser's alike. A badge counts what is undelivered. */
export function useTabs(): { name: string; title: string; icon: IconName; badge?: number }[] {
  return [
    { name: "(drafts)", title: "Drafts", icon: "microphone-outline" },
    { name: "sent", title: "Sent", icon: "send-outline", badge: useUndeliveredCount("sent") },
    {
      name: "memos",
      title: "Memos",
      icon: "text-box-outline",
      badge: useUndeliveredCount("memos"),
    },
    { name: "settings", title: "Settings", icon: "cog-outline" },
  ];
}
