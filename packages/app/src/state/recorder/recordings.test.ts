import { expect, test, vi } from "vitest";
import { draft, memoryPhone } from "../../../testing/memoryPhone";
import { problem$ } from "../session/problems";
import { Recordings } from "./recordings";

test("word of a draft that did not open at launch goes once that draft opens", async () => {
  const { disk, launch } = memoryPhone();
  const dictations = await launch();
  const [unread, other] = [draft(), draft()];
  for (const it of [unread, other]) await dictations.add(it);
  const settings = { get: () => ({ quality: "standard", defaultMode: "insert" }) };
  const recordings = new Recordings(dictations, settings, { disk });

  vi.spyOn(disk, "size").mockRejectedValueOnce(new Error("It is locked."));
  await recordings.recover([unread.id, other.id]);
  await recordings.withRecorder(other.id, async () => {});
  expect(problem$.get().message).toBe("A draft could not be opened. It is locked.");
  await recordings.withRecorder(unread.id, async () => {});
  expect(problem$.get()).toBeNull();
});
