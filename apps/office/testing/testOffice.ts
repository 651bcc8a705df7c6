/** The real office server, started inside a test on a free loopback port. */

import { createHash, X509Certificate } from "node:crypto";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Agent } from "undici";
import { advanced, type OfficeDictation } from "../src/dictation";
import { DEFAULTS, type OfficeOptions } from "../src/options";
import { startOffice, type RunningOffice } from "../src/startOffice";
import { authorityPath } from "../src/storage/certificate";
import { redeem, walkSignIn, type Authorization } from "./phoneSignIn";
import { Visitor } from "./visitor";

/** `origin` makes a proxy in front of the office its public address, and so the issuer. */
type Settings = Partial<
  Pick<OfficeOptions, "version" | "accessTokenSeconds" | "webRoot" | "recognizer" | "origin">
>;

export interface TestOfficeOptions extends Settings {
  /** Left in place by `stop`, unlike the temporary folder that is the default. */
  dataDir?: string;
}

export interface StoredDictation {
  serverId: string;
  folder: string;
  metadata: OfficeDictation;
}

export interface TestOffice {
  url: string;
  port: number;
  dataDir: string;
  password: string;
  caPem: string;
  caPath: string;
  /** For Chromium's `--ignore-certificate-errors-spki-list`. */
  spkiHash: string;
  /** The server's certificate and key, for a test's own proxy. */
  certPem: string;
  keyPem: string;
  /** Trusts this office's authority, and no other. */
  fetch: typeof fetch;
  /** Walks the sign-in page as the phone client. */
  authorize(userName: string): Promise<Authorization>;
  accessToken(userName: string): Promise<string>;
  setState(serverId: string, state: "in_progress" | "done", text?: string): Promise<void>;
  /** Read from disk, oldest first. */
  stored(): Promise<StoredDictation[]>;
  /** Drops all connections, and comes back on the same port with the same data. */
  restart(changes?: Settings): Promise<void>;
  stop(): Promise<void>;
}

function spkiHashOf(certPem: string): string {
  const spki = new X509Certificate(certPem).publicKey.export({ type: "spki", format: "der" });
  return createHash("sha256").update(spki).digest("base64");
}

export async function startTestOffice(options: TestOfficeOptions = {}): Promise<TestOffice> {
  const dataDir = options.dataDir ?? (await mkdtemp(join(tmpdir(), "test-office-")));
  let settings: Settings = options;
  const start = (port: number): Promise<RunningOffice> =>
    startOffice({
      ...settings,
      version: settings.version ?? DEFAULTS.version,
      host: DEFAULTS.host,
      port,
      dataDir,
    });

  let running = await start(0);
  const { port, certificate } = running;
  const { password } = running.secrets;
  const caPath = authorityPath(dataDir);
  const caPem = await readFile(caPath, "utf8");
  const newAgent = (): Agent => new Agent({ connect: { ca: caPem } });
  let dispatcher = newAgent();
  // Taken now, so that a test may put the trusting fetch in the global one's place.
  const nodeFetch = globalThis.fetch;

  const office: TestOffice = {
    url: `https://localhost:${port}`,
    port,
    dataDir,
    password,
    caPem,
    caPath,
    spkiHash: spkiHashOf(certificate.cert),
    certPem: certificate.cert,
    keyPem: certificate.key,
    fetch: (input, init) => nodeFetch(input, Object.assign({}, init, { dispatcher })),
    authorize: (userName) =>
      walkSignIn(new Visitor(office.fetch), running.origin, { userName, password }),
    accessToken: async (userName) =>
      (await redeem(office, await office.authorize(userName))).access_token,
    async setState(serverId, state, text): Promise<void> {
      await running.store.update(serverId, (held) => advanced(held, state, text));
    },
    async stored(): Promise<StoredDictation[]> {
      const { dictations, damaged } = await running.store.list();
      if (damaged.length > 0) throw new Error(`Damaged folders: ${damaged.join(", ")}`);
      return dictations.toReversed().map((metadata) => ({
        serverId: metadata.serverId,
        folder: running.store.folderOf(metadata.serverId),
        metadata,
      }));
    },
    async restart(changes): Promise<void> {
      settings = { ...settings, ...changes };
      // The old pool may not have noticed yet that its connections are gone.
      dispatcher = newAgent();
      await running.stop();
      running = await start(port);
    },
    async stop(): Promise<void> {
      await running.stop();
      if (!options.dataDir) await rm(dataDir, { recursive: true, force: true });
    },
  };
  return office;
}
