import type { IncomingMessage } from "node:http";
import type { Receipt } from "@dictation/protocol";
import type { Author } from "../accounts";
import type { Office } from "../office";
import { Refusal } from "../refusal";
import { serverIdFor } from "../storage/dictationStore";
import { readParts } from "./multipart";
import { receiveFiles } from "./uploadFiles";
import { checkAdmission, readMetadata } from "./uploadMetadata";

/** Takes a dictation exactly once. Resolves only when it is whole on disk. */
export async function receiveUpload(
  request: IncomingMessage,
  author: Author,
  { store, version, recognition }: Office,
): Promise<Receipt> {
  const parts = readParts(request);
  try {
    const metadata = await readMetadata(parts, author);
    if (!(await store.find(serverIdFor(metadata)))) checkAdmission(metadata, author, version);
    const { held, outcome } = await store.add(metadata, (folder) =>
      receiveFiles(parts, metadata, folder),
    );
    if (outcome === "conflict") {
      throw new Refusal(409, "conflict", "The office already holds other content under this id.");
    }
    if (outcome === "added") recognition?.offer(held);
    return { serverId: held.serverId, id: held.id, audioSha256: held.audio.sha256 };
  } finally {
    await parts.return(undefined);
  }
}
