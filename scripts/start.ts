/** `npm start`: the stand-in office, serving an up-to-date browser app. */

import { runCli } from "@dictation/office";
import { ensureWebBuild } from "./webBuild";

await runCli(process.argv.slice(2), async () => ({ webRoot: await ensureWebBuild() }));
