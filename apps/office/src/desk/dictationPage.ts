import { VOCABULARY_NAMES } from "@dictation/protocol";
import { html } from "hono/html";
import { awaitsRecognition, type OfficeDictation } from "../dictation";
import { page, type Html } from "../pages/layout";
import { AUDIO_FILE, photoFile } from "../storage/dictationStore";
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
import { SAVE_SCRIPT_FILE } from "./saveScript";
import { textHash } from "./textChange";

function details(held: OfficeDictation): Html {
  const { author, recipient, template } = namesOf(held);
  const rows = [
    { label: "Author", value: author },
    { label: "Recipient", value: recipient },
    { label: "Template", value: template },
    { label: "Instruction", value: held.instruction },
    ...held.fields,
    { label: "Barcode", value: held.barcode },
    { label: "Vocabulary", value: VOCABULARY_NAMES[held.vocabulary] },
    { label: "Recognition", value: held.recognize ? "Requested" : "Not requested" },
    { label: "Length", value: lengthOf(held) },
  ].filter(({ value }) => value);
  return html`<dl class="card">
    ${rows.map(
      ({ label, value }) =>
        html`<dt>${label}</dt>
          <dd>${value}</dd>`,
    )}
  </dl>`;
}

function photos(held: OfficeDictation): Html {
  const paths = held.attachments.map((photo) => `${dictationPath(held)}/${photoFile(photo)}`);
  return html`<h2>Photos</h2>
    <div class="photos">
      ${paths.map((path, index) => html`<a href="${path}"><img src="${path}" alt="Photo ${index + 1}" /></a>`)}
    </div>`;
}

function recognitionNote(held: OfficeDictation, hasRecognizer: boolean): Html | false {
  if (held.recognitionError) {
    return html`<p class="error">Recognition failed. ${held.recognitionError}</p>`;
  }
  const note = hasRecognizer
    ? "Recognition is under way. Reload this page to see its text."
    : "This server has no recognizer, so the text is typed here.";
  return awaitsRecognition(held) && html`<p class="muted">${note}</p>`;
}

function newerText({ recognizedText }: OfficeDictation): Html {
  return html`<p class="error" role="alert">
      Not saved: the text changed after you opened this page, and now reads as below. Save again to
      replace it with yours.
    </p>
    <blockquote>${recognizedText}</blockquote>`;
}

function textForm(held: OfficeDictation, hasRecognizer: boolean, unsavedText?: string): Html {
  // Browsers drop one line break at the start of a text area.
  const text = `\n${unsavedText ?? held.recognizedText ?? ""}`;
  return html`<form class="card" method="post" autocomplete="off">
    <label for="text">Text</label>
    <textarea id="text" name="text" rows="8">${text}</textarea>
    <input type="hidden" name="seen" value="${textHash(held.recognizedText)}" />
    ${unsavedText ? newerText(held) : recognitionNote(held, hasRecognizer)}
    <div class="actions">
      ${held.state !== "done" && html`<button name="state" value="in_progress">Set in progress</button>`}
      <button class="main" name="state" value="done">Set done</button>
    </div>
    <p><output id="outcome"></output></p>
  </form>`;
}

/** `unsavedText` came from a stale page, and goes back into the form. */
export function dictationPage(
  held: OfficeDictation,
  hasRecognizer: boolean,
  unsavedText?: string,
): Html {
  return page(
    DESK_TITLE,
    html`<header class="row"><a href="${DESK_PATH}">All dictations</a></header>
      <div id="heading" class="row">
        <h1>${held.title}</h1>
        ${priorityChip(held)}${stateChip(held.state)}
      </div>
      <audio controls aria-label="Recording" src="${dictationPath(held)}/${AUDIO_FILE}"></audio>
      <div id="work">
        ${details(held)} ${textForm(held, hasRecognizer, unsavedText)}
        ${held.attachments.length > 0 && photos(held)}
        <h2>History</h2>
        <ul>
          ${held.events.map(({ state, at }) => html`<li class="card row">${stateChip(state)}${time(at)}</li>`)}
        </ul>
      </div>
      <script type="module" src="${DESK_PATH}/${SAVE_SCRIPT_FILE}"></script>`,
  );
}
