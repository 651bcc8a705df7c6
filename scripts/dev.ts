/** `npm run dev`: the stand-in office, with Metro behind it so that the app reloads as it is edited. */

import { execSync, spawn } from "node:child_process";
import type { Socket } from "node:net";
import { setTimeout } from "node:timers/promises";
import { runCli, type DevServer } from "@dictation/office";
import { createProxyServer } from "httpxy";
import { EXPO_CLI, EXPO_ENV, MOBILE, ROOT } from "./expo";
import { freePort } from "./freePort";
import { publishBarcodeReader } from "./webBuild";

/** Resolves to its address. It lives exactly as long as this process. */
async function startMetro(): Promise<string> {
  // Expo's dev server does not run on Node 20, so it runs on the Bun that installs the packages.
  const bun = execSync("npm run -s bun -- --print process.execPath", { cwd: ROOT });
  const port = await freePort("localhost");
  const metro = spawn(String(bun).trim(), [EXPO_CLI, "start", "--localhost", `--port=${port}`], {
    cwd: MOBILE,
    env: { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: "1" },
    stdio: ["ignore", "inherit", "inherit"],
  });
  metro.on("exit", (code) => process.exit(code ?? 1)).unref();
  for (const end of ["exit", "SIGINT", "SIGTERM", "SIGHUP"]) process.on(end, () => metro.kill());

  const address = `http://localhost:${port}`;
  while (!(await fetch(`${address}/status`).catch(() => null))) await setTimeout(200);
  return address;
}

function proxyTo(target: string): DevServer {
  const proxy = createProxyServer({ target });
  return {
    answer: (request, response) =>
      void proxy.web(request, response).catch(() => response.destroy()),
    upgrade: (request, socket, head) =>
      void proxy.ws(request, socket as Socket, {}, head).catch(() => socket.destroy()),
  };
}

await runCli(process.argv.slice(2), async () => {
  await publishBarcodeReader();
  return { devServer: proxyTo(await startMetro()) };
});
