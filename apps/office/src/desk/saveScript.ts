export const SAVE_SCRIPT_FILE = "save.js";

/** Posts the text form without leaving the page, so that the audio plays on. */
export const SAVE_SCRIPT = `
const part = (id, page = document) => page.getElementById(id);

addEventListener("submit", async (event) => {
  if (!part("text")) return;
  event.preventDefault();
  const body = new URLSearchParams(new FormData(event.target, event.submitter));
  try {
    const reply = await fetch(location.href, { method: "POST", body });
    const next = new DOMParser().parseFromString(await reply.text(), "text/html");
    if (part("text").value !== body.get("text")) {
      part("outcome").value = "Your newest changes are not saved yet.";
    } else if (part("password", next)) {
      document.body = next.body;
    } else if (part("work", next)) {
      for (const id of ["heading", "work"]) part(id).replaceWith(part(id, next));
      if (reply.ok) part("outcome").value = "Saved.";
    } else {
      part("outcome").value = "Not saved. " + next.body.textContent;
    }
  } catch {
    part("outcome").value = "Not saved: the server does not answer. Try again.";
  }
});

addEventListener("beforeunload", (event) => {
  if (part("text")?.value !== part("text")?.defaultValue) event.preventDefault();
});
`;
