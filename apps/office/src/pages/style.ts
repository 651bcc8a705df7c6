/** The pages' one style sheet. Each text colour has a contrast of 4.5 or more on its ground. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --page: #f6f6fa; --card: #fdfdfe; --field: #ffffff; --line: #dcdce0;
  --text: #1c1c22; --muted: #68686e; --accent: #5b4fd6; --on-accent: #ffffff;
  --good: #166f30; --caution: #855900; --error: #bf1d29; --notice: #085fc6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0b0f; --card: #18181c; --field: #212125; --line: #2a2a2f;
    --text: #ececf1; --muted: #9d9da2; --accent: #8d82f3; --on-accent: #0b0b0f;
    --good: #3fb950; --caution: #d29922; --error: #f9655e; --notice: #58a6ff;
  }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--page); color: var(--text);
  font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere;
}
main { max-width: 46rem; margin: 0 auto; padding: 16px; }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
h2 { margin: 24px 0 8px; color: var(--muted); font-size: 0.875rem; font-weight: 500; }
p { margin: 8px 0 0; }
ul { margin: 0; padding: 0; list-style: none; }
a { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 1px; }
a:active, button:active { opacity: 0.6; }

.row { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 8px; }
.row > :first-child { margin-right: auto; }
header.row { margin-bottom: 12px; column-gap: 12px; }
header :is(a, button) {
  padding: 12px 0; border: 0; background: none; color: var(--accent);
  font-size: 0.875rem; font-weight: 500; text-decoration: none;
}
.card {
  margin: 10px 0; padding: 14px;
  border: 1px solid var(--line); border-radius: 16px; background: var(--card);
}
a.card { display: grid; gap: 4px; color: inherit; text-decoration: none; }
.narrow { max-width: 24rem; margin: 8vh auto 0; padding: 24px; }
.muted, dt, time { color: var(--muted); font-size: 0.875rem; }
.error { color: var(--error); }
.chip {
  padding: 2px 8px; border-radius: 99px; font-size: 0.75rem; font-weight: 600;
  background: color-mix(in srgb, currentColor 10%, transparent);
}
.sent { color: var(--caution); }
.in_progress { color: var(--notice); }
.done { color: var(--good); }

label { display: block; margin: 16px 0 6px; font-size: 0.875rem; font-weight: 500; }
label:first-child { margin-top: 0; }
input, textarea, button {
  min-height: 46px; padding: 10px 14px; border: 1px solid var(--line); border-radius: 12px;
  background: var(--field); color: inherit; font: inherit;
}
input, textarea { display: block; width: 100%; border-color: var(--muted); resize: vertical; }
button { font-weight: 600; cursor: pointer; }
button.main { border-color: var(--accent); background: var(--accent); color: var(--on-accent); }
.actions { display: flex; flex-wrap: wrap; gap: 10px; margin-top: 16px; }
.actions button { flex: auto; }

audio { display: block; width: 100%; margin: 16px 0; }
dl.card { display: grid; grid-template-columns: 7.5rem 1fr; align-items: baseline; gap: 8px 12px; }
dd { margin: 0; white-space: pre-wrap; }
.photos { display: grid; grid-template-columns: repeat(auto-fill, minmax(5rem, 1fr)); gap: 8px; }
.photos img { display: block; width: 100%; aspect-ratio: 1; border-radius: 12px; object-fit: cover; }
`;
