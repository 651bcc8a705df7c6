/** The pages' one style sheet, in the browser's own colours. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --line: color-mix(in srgb, CanvasText 20%, Canvas);
  --muted: color-mix(in srgb, CanvasText 65%, Canvas);
}
* { box-sizing: border-box; }
body { margin: 0; font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
main { max-width: 46rem; margin: 0 auto; padding: 16px; }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
h2 { margin: 24px 0 8px; color: var(--muted); font-size: 0.875rem; font-weight: 500; }
p { margin: 8px 0 0; }
ul { margin: 0; padding: 0; list-style: none; }
a:active, button:active { opacity: 0.6; }

.row { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 8px; }
.row > :first-child { margin-right: auto; }
header.row { margin-bottom: 12px; column-gap: 12px; }
header :is(a, button) {
  padding: 12px 0; border: 0; background: none; color: LinkText;
  font-size: 0.875rem; font-weight: 500; text-decoration: none;
}
.card { margin: 10px 0; padding: 14px; border: 1px solid var(--line); border-radius: 16px; }
a.card { display: grid; gap: 4px; color: inherit; text-decoration: none; }
.narrow { max-width: 24rem; margin: 8vh auto 0; padding: 24px; }
.muted, dt, time { color: var(--muted); font-size: 0.875rem; }
.error { color: light-dark(firebrick, salmon); }
.chip {
  padding: 2px 8px; border-radius: 99px; font-size: 0.75rem; font-weight: 600;
  background: color-mix(in srgb, currentColor 10%, transparent);
}
.sent { color: light-dark(saddlebrown, orange); }
.in_progress { color: LinkText; }
.done { color: light-dark(darkgreen, lightgreen); }

label { display: block; margin: 16px 0 6px; font-size: 0.875rem; font-weight: 500; }
label:first-child { margin-top: 0; }
input, textarea, button {
  min-height: 46px; padding: 10px 14px; border: 1px solid var(--line); border-radius: 12px;
  background: Field; color: inherit; font: inherit;
}
input, textarea { display: block; width: 100%; border-color: var(--muted); resize: vertical; }
button { font-weight: 600; cursor: pointer; }
button.main { background: CanvasText; color: Canvas; }
.actions { display: flex; flex-wrap: wrap; gap: 10px; margin-top: 16px; }
.actions button { flex: auto; }

audio { display: block; width: 100%; margin: 16px 0; }
dl.card { display: grid; grid-template-columns: 7.5rem 1fr; align-items: baseline; gap: 8px 12px; }
dd, blockquote, .lines { margin: 0; white-space: pre-wrap; }
blockquote { margin-top: 8px; padding-left: 12px; border-left: 3px solid var(--line); }
.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(5rem, 1fr)); gap: 8px; }
.photos img { display: block; width: 100%; aspect-ratio: 1; border-radius: 12px; object-fit: cover; }
`;
