/** The command line, checked and turned into the office's options. */

import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";
import { parseArgs } from "node:util";
import { serverAddressSchema } from "@dictation/protocol";
import which from "which";
import { z } from "zod";
import type { WebApp } from "./office";
import { splitCommand } from "./recognition/recognizer";
import type { Certificate } from "./storage/certificate";

export interface OfficeOptions extends WebApp {
  /** 0 takes a free port. */
  port: number;
  host: string;
  dataDir: string;
  version: string;
  origin?: string;
  certificate?: Certificate;
  password?: string;
  recognizer?: string;
  accessTokenSeconds?: number;
}

export const DEFAULTS = {
  port: 8443,
  host: "127.0.0.1",
  dataDir: "office-data",
  version: "8.7.300",
};

export const HELP = `Serves the stand-in office and the browser app on one https address.

  --port N              Port to listen on; 0 takes a free one (default ${DEFAULTS.port})
  --data DIR            Folder for dictations, keys and tokens (default ${DEFAULTS.dataDir})
  --host ADDRESS        Address to listen on (default ${DEFAULTS.host}: this computer only)
  --origin URL          Address that clients use, if it is not that host and port
  --cert FILE           TLS certificate chain in PEM (default: one made at first start)
  --key FILE            Its private key in PEM
  --server-version V    Version to report (default ${DEFAULTS.version})
  --recognizer COMMAND  Gets the audio file and the vocabulary, and prints the text
  --help                Show this text

OFFICE_PASSWORD sets the accounts' password (default: one made at first start).`;

const EVERY_INTERFACE = ["0.0.0.0", "::"];

const flagsSchema = z
  .object({
    port: z
      .string()
      .refine((it) => /^\d+$/.test(it) && Number(it) <= 65_535, "Give a number from 0 to 65535.")
      .transform(Number)
      .default(DEFAULTS.port),
    data: z.string().min(1, "Give a folder.").default(DEFAULTS.dataDir),
    host: z
      .union([z.ipv6(), z.hostname()], "Give a host name or an IP address, without a port.")
      .default(DEFAULTS.host),
    origin: serverAddressSchema
      .pipe(z.string().refine((it) => new URL(it).origin === it, "Give an address with no path."))
      .optional(),
    cert: z.string().min(1, "Give a file.").optional(),
    key: z.string().min(1, "Give a file.").optional(),
    "server-version": z
      .string()
      .regex(/^\d+(\.\d+){0,3}$/, `Give a version such as ${DEFAULTS.version}.`)
      .default(DEFAULTS.version),
    recognizer: z
      .string()
      .refine(
        (it) => which.sync(splitCommand(it).program, { nothrow: true }),
        "Its program was not found, or is not executable.",
      )
      .optional(),
  })
  .refine((it) => !it.cert || it.key, { path: ["cert"], error: "Give --key too." })
  .refine((it) => !it.key || it.cert, { path: ["key"], error: "Give --cert too." })
  .refine((it) => it.origin || !EVERY_INTERFACE.includes(it.host), {
    path: ["host"],
    error: "To listen on every interface, give the address that clients use with --origin.",
  });

function readCertificate(certPath: string, keyPath: string): Certificate {
  try {
    const certificate = {
      cert: readFileSync(certPath, "utf8"),
      key: readFileSync(keyPath, "utf8"),
    };
    createSecureContext(certificate);
    return certificate;
  } catch (cause) {
    const message = `--cert and --key must be a matching pair of PEM files: ${(cause as Error).message}`;
    throw new Error(message, { cause });
  }
}

export function parseOptions(args: string[], env: NodeJS.ProcessEnv): OfficeOptions | "help" {
  const withValue = Object.keys(flagsSchema.shape).map(
    (name) => [name, { type: "string" }] as const,
  );
  const { values } = parseArgs({
    args,
    options: { ...Object.fromEntries(withValue), help: { type: "boolean", short: "h" } },
  });
  if (values.help) return "help";
  const { data: flags, error } = flagsSchema.safeParse(values);
  if (error) {
    throw new Error(error.issues.map((it) => `--${it.path.join()}: ${it.message}`).join(" "));
  }
  return {
    port: flags.port,
    host: flags.host,
    dataDir: flags.data,
    version: flags["server-version"],
    origin: flags.origin,
    certificate: flags.cert && flags.key ? readCertificate(flags.cert, flags.key) : undefined,
    password: env.OFFICE_PASSWORD || undefined,
    recognizer: flags.recognizer,
  };
}
