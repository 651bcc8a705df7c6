/** Opens the data folder and puts the office on its port. */

import { isIPv6 } from "node:net";
import { resolve } from "node:path";
import { urlToHttpOptions } from "node:url";
import { createApp } from "./app";
import { listen } from "./httpsServer";
import type { Office } from "./office";
import type { OfficeOptions } from "./options";
import { RecognitionQueue } from "./recognition/queue";
import { createProvider } from "./signIn/provider";
import {
  coversHost,
  loadCertificate,
  LOOPBACK_NAMES,
  type Certificate,
} from "./storage/certificate";
import { DictationStore } from "./storage/dictationStore";
import { makeFolder } from "./storage/durable";
import { loadSecrets } from "./storage/secrets";
import { openTokenStore } from "./storage/tokenStore";

export interface RunningOffice extends Office {
  port: number;
  certificate: Certificate;
  stop(): Promise<void>;
}

function originOf({ origin, host }: OfficeOptions, port: number): URL {
  const name = LOOPBACK_NAMES.includes(host) ? "localhost" : host;
  return new URL(origin ?? `https://${isIPv6(name) ? `[${name}]` : name}:${port}`);
}

export async function startOffice(options: OfficeOptions): Promise<RunningOffice> {
  const { version, webRoot, devServer, recognizer, accessTokenSeconds } = options;
  const dataDir = resolve(options.dataDir);
  await makeFolder(dataDir).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot use ${dataDir} as the data folder (${cause.code}).`, { cause });
  });
  const publicHost = String(urlToHttpOptions(originOf(options, options.port)).hostname);
  const certificate = options.certificate ?? (await loadCertificate(dataDir, publicHost));
  if (!coversHost(certificate.cert, publicHost)) {
    throw new Error(`The certificate is not for ${publicHost}. Give its address with --origin.`);
  }

  // The port comes before the stores, so that a second start leaves a running office's uploads alone.
  const server = await listen(certificate, options.host, options.port, devServer?.upgrade);
  try {
    const { origin } = originOf(options, server.port);
    const saved = await loadSecrets(dataDir);
    const secrets = { ...saved, password: options.password ?? saved.password };
    const tokens = await openTokenStore(dataDir);
    const store = await DictationStore.open(dataDir);
    const provider = createProvider(origin, secrets, tokens, accessTokenSeconds);
    const recognition = recognizer ? await RecognitionQueue.start(recognizer, store) : undefined;
    const office: Office = {
      origin,
      version,
      secrets,
      provider,
      deskSignIns: tokens("DeskSignIn"),
      store,
      recognition,
      webRoot,
      devServer,
    };
    server.serve(createApp(office));
    return {
      ...office,
      port: server.port,
      certificate,
      async stop(): Promise<void> {
        await Promise.all([server.close(), recognition?.stop()]);
      },
    };
  } catch (error) {
    // Not awaited: a request that has come in meanwhile waits for an app that will never exist.
    void server.close();
    throw error;
  }
}
