import { subjectOf } from "@dictation/protocol";
import { html } from "hono/html";
import type { OfficeDictation } from "../dictation";
import { page, type Html } from "../pages/layout";
import {
  DESK_PATH,
  DESK_TITLE,
  dictationPath,
  lengthOf,
  namesOf,
  priorityChip,
  stateChip,
  time,
} from "./parts";

function card(held: OfficeDictation): Html {
  const { author, recipient } = namesOf(held);
  const subject = subjectOf(held);
  return html`<li>
    <a class="card" href="${dictationPath(held)}">
      <span class="row"><strong>${held.title}</strong>${priorityChip(held)}</span>
      ${subject && html`<span class="lines">${subject}</span>`}
      <span class="muted">${author} to ${recipient} · ${lengthOf(held)}</span>
      <span class="row">${stateChip(held.state)}${time(held.receivedAt)}</span>
    </a>
  </li>`;
}

/** Priority work first, then other open work, then what is done. */
function rank({ state, priority }: OfficeDictation): number {
  if (state === "done") return 2;
  return priority ? 0 : 1;
}

export function listPage(dictations: OfficeDictation[], damaged: string[]): Html {
  return page(
    DESK_TITLE,
    html`<header class="row">
        <h1>${DESK_TITLE}</h1>
        <a href="${DESK_PATH}">Refresh</a>
        <form method="post" action="${DESK_PATH}/sign-out"><button>Sign out</button></form>
      </header>
      ${damaged.map((name) => html`<p class="error">The folder ${name} cannot be read.</p>`)}
      ${dictations.length === 0 && html`<p class="card">No dictations yet. Send one from the app, then refresh.</p>`}
      <ul>
        ${dictations.toSorted((a, b) => rank(a) - rank(b)).map(card)}
      </ul>`,
  );
}
