/** Provides what the browser tests need: the built app and a Chromium. */

import { provideChromium } from "./chromium";
import { ensureWebBuild } from "./webBuild";

await ensureWebBuild();
provideChromium();
