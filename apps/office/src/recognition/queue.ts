/** Recognizes dictations in the background, one at a time. */

import { join } from "node:path";
import { afterRecognition, awaitsRecognition, type OfficeDictation } from "../dictation";
import { AUDIO_FILE, type DictationStore } from "../storage/dictationStore";
import { runRecognizer } from "./recognizer";

const START_UP_MS = 60_000;
const SLOWEST_REAL_TIME_FACTOR = 3;

export class RecognitionQueue {
  readonly #command: string;
  readonly #store: DictationStore;
  readonly #waiting: OfficeDictation[] = [];
  readonly #stopping = new AbortController();
  #work: Promise<void> = Promise.resolve();

  private constructor(command: string, store: DictationStore) {
    this.#command = command;
    this.#store = store;
  }

  /** Begins with whatever an earlier run left unfinished. */
  static async start(command: string, store: DictationStore): Promise<RecognitionQueue> {
    const queue = new RecognitionQueue(command, store);
    for (const held of (await store.list()).dictations.toReversed()) queue.offer(held);
    return queue;
  }

  offer(held: OfficeDictation): void {
    if (!awaitsRecognition(held)) return;
    this.#waiting.push(held);
    this.#work = this.#work.then(() => this.#recognizeNext()).catch(console.error);
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await this.#work;
  }

  async #recognizeNext(): Promise<void> {
    const { signal } = this.#stopping;
    // Memos go first: they are short, and their author is waiting.
    const firstMemo = this.#waiting.findIndex(({ kind }) => kind === "memo");
    const [next] = this.#waiting.splice(Math.max(firstMemo, 0), 1);
    if (!next || signal.aborted) return;
    try {
      const text = await runRecognizer(this.#command, {
        audioPath: join(this.#store.folderOf(next.serverId), AUDIO_FILE),
        vocabulary: next.vocabulary,
        timeoutMs: START_UP_MS + SLOWEST_REAL_TIME_FACTOR * next.durationMs,
        signal,
      });
      await this.#store.update(next.serverId, (held) => afterRecognition(held, { text }));
    } catch (error) {
      // A shutdown is no failure: the next start takes the dictation up again.
      if (signal.aborted) return;
      const { message } = error as Error;
      await this.#store.update(next.serverId, (held) => afterRecognition(held, { error: message }));
    }
  }
}
