/** What the desk's list and its detail page both show. */

import { minutesAndSeconds, type OfficeState } from "@dictation/protocol";
import { html } from "hono/html";
import { AUTHORS } from "../accounts";
import type { OfficeDictation } from "../dictation";
import type { Html } from "../pages/layout";

export const DESK_PATH = "/desk";
/** Also the title of a dictation's page, which keeps its content out of the browser's history. */
export const DESK_TITLE = "Office desk";

const STATE_NAMES: Record<OfficeState, string> = {
  sent: "New",
  in_progress: "In progress",
  done: "Done",
};
const TIME_FORMAT = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeStyle: "short" });

export function dictationPath({ serverId }: OfficeDictation): string {
  return `${DESK_PATH}/dictations/${serverId}`;
}

export function stateChip(state: OfficeState): Html {
  return html`<span class="chip ${state}">${STATE_NAMES[state]}</span>`;
}

export function priorityChip({ priority }: OfficeDictation): Html | false {
  return priority && html`<span class="chip error">Priority</span>`;
}

export function time(at: string): Html {
  return html`<time datetime="${at}">${TIME_FORMAT.format(new Date(at))}</time>`;
}

export function lengthOf({ durationMs }: OfficeDictation): string {
  return minutesAndSeconds(durationMs / 1000);
}

export function namesOf(
  held: OfficeDictation,
): Record<"author" | "recipient" | "template", string> {
  const author = AUTHORS.find(({ authorCode }) => authorCode === held.authorCode);
  const recipient = author?.recipients.find(({ id }) => id === held.recipientId);
  const template = author?.templates.find(({ id }) => id === held.templateId);
  return {
    author: author?.displayName ?? held.authorCode,
    recipient: recipient?.name ?? held.recipientId ?? "own profile (memo)",
    template: template?.name ?? held.templateId ?? "",
  };
}
