import { LIMITS, type Recipient, sendableSchema } from "@dictation/protocol";
import { lightFormat } from "date-fns/lightFormat";
import type { Dictation } from "../dictation";

export interface SendCheck {
  /** The title that the dictation would be sent with. */
  title: string;
  problems: { field: string; message: string }[];
}

export function checkSend(
  draft: Dictation,
  recipients: readonly Recipient[],
  now: Date,
): SendCheck {
  const title = hasOwnTitle(draft) ? draft.title : defaultTitle(draft.templateName, now);
  const issues = sendableSchema.safeParse({ ...draft, title }).error?.issues ?? [];
  const problems = issues.map(({ path, message }) => ({ field: String(path[0]), message }));
  if (draft.recipientId && !recipients.some(({ id }) => id === draft.recipientId)) {
    problems.push({
      field: "recipientId",
      message: "This recipient is no longer on your office's list. Choose another.",
    });
  }
  if (draft.attachments.length > LIMITS.photos) {
    problems.push({
      field: "attachments",
      message: `A dictation has at most ${LIMITS.photos} photos.`,
    });
  }
  return { title, problems };
}

export function hasOwnTitle({ title, titleTyped }: Dictation): boolean {
  return titleTyped && title.trim() !== "";
}

function defaultTitle(templateName: string, now: Date): string {
  const date = lightFormat(now, "yyyy-MM-dd");
  const name = templateName
    .slice(0, LIMITS.titleLength - date.length - 1)
    // The cut may have halved a character that takes two code units.
    .replace(/[\ud800-\udbff]$/, "");
  return `${name.trim()} ${date}`.trim();
}
