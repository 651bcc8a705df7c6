/** The frame of every page. `html` escapes each value put into it, so users' text stays text. */

import { html, raw } from "hono/html";
import { STYLE } from "./style";

export type Html = ReturnType<typeof html>;

export function page(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`;
}

export function noticePage(heading: string, message: string): Html {
  return page(
    heading,
    html`<section class="card narrow">
      <h1>${heading}</h1>
      <p>${message}</p>
    </section>`,
  );
}
