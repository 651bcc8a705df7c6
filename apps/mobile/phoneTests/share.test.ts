import { existsSync, readFileSync } from "node:fs";
import { SCRATCH_FOLDER } from "@dictation/storage";
import { expect, test } from "@jest/globals";
import { shareText } from "../../../packages/app/src/services/device/share";
import { disk } from "../../../packages/app/src/services/storage/files";
import { sharedFiles } from "./fakes";

test("each memo gets a text file of its own, which a slow reader still finds", async () => {
  const memos = ["Frau Müller, § 823 BGB", "Call the ward"];
  for (const memo of memos) await shareText?.(memo);

  expect(sharedFiles.map(({ path }) => readFileSync(path, "utf8"))).toEqual(memos);
  expect(sharedFiles[0]).toEqual({
    path: expect.stringMatching(/\/Memo\.txt$/),
    mimeType: "text/plain",
  });
});

test("the sweep removes a shared memo", async () => {
  await shareText?.("Call the ward");
  await disk.remove(SCRATCH_FOLDER);
  expect(sharedFiles.map(({ path }) => existsSync(path))).toEqual([false]);
});
