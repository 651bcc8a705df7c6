/** The command behind `npm start`, `npm run dev` and the packaged server. */

import { resolve } from "node:path";
import { renderUnicodeCompact } from "uqr";
import { AUTHORS, SECRETARY } from "./accounts";
import { DESK_PATH } from "./desk/parts";
import type { WebApp } from "./office";
import { HELP, parseOptions, type OfficeOptions } from "./options";
import type { RunningOffice } from "./startOffice";
import { authorityPath } from "./storage/certificate";

function greeting({ origin, version, secrets }: RunningOffice, options: OfficeOptions): string {
  const dataDir = resolve(options.dataDir);
  const certificateNote = [
    "The certificate is this server's own, so the browser warns once: choose Advanced, then Proceed.",
    `Other clients can trust ${authorityPath(dataDir)}`,
    "",
  ];
  return [
    `Stand-in office, version ${version}. Its pairing code:`,
    "",
    renderUnicodeCompact(origin, { border: 2 }),
    "",
    `App:       ${origin} (${AUTHORS.map(({ userName }) => userName).join(", ")})`,
    `Desk:      ${origin}${DESK_PATH} (${SECRETARY})`,
    `Password:  ${options.password ? "as in OFFICE_PASSWORD" : secrets.password}`,
    `Data:      ${dataDir}`,
    "",
    ...(options.certificate ? [] : certificateNote),
    `Ready: ${origin}`,
  ].join("\n");
}

/** `prepareWebApp` may be slow, so it is called only once the options have passed. */
export async function runCli(args: string[], prepareWebApp: () => Promise<WebApp>): Promise<void> {
  try {
    const options = parseOptions(args, process.env);
    if (options === "help") return console.log(HELP);
    const webApp = await prepareWebApp();
    // Loaded late: on Node 20, importing oidc-provider prints a warning, even above the help.
    const { startOffice } = await import("./startOffice");
    const office = await startOffice({ ...options, ...webApp });
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.once(signal, office.stop);
    console.log(greeting(office, options));
  } catch (error) {
    console.error((error as Error).message.replaceAll("\n", " "));
    process.exitCode = 1;
  }
}
