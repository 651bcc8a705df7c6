import { join } from "node:path";
import { afterEach, expect, test } from "vitest";
import { deskVisitor } from "../../testing/deskVisitor";
import { nodeCommand } from "../../testing/nodeCommand";
import { AS_MEMO, deliver, sampleUpload } from "../../testing/sampleUpload";
import { startTestOffice, type TestOffice } from "../../testing/testOffice";
import { advanced, afterRecognition, arrived, type OfficeDictation } from "../dictation";

const ECHO_ARGUMENTS = nodeCommand("console.log(process.argv.slice(1).join())");
const PATIENTLY = { timeout: 30_000 };

let office: TestOffice | undefined;
afterEach(async () => {
  await office?.stop();
  office = undefined;
});

async function held(serverId: string): Promise<OfficeDictation | undefined> {
  return (await office?.stored())?.find((it) => it.serverId === serverId)?.metadata;
}

test("a memo becomes done, a dictation waits with its text, and others are left alone", async () => {
  office = await startTestOffice({ recognizer: ECHO_ARGUMENTS });
  const plain = await deliver(office, await sampleUpload());
  const memo = await deliver(office, await sampleUpload({ ...AS_MEMO, vocabulary: "medicine" }));
  const letter = await deliver(office, await sampleUpload({ recognize: true }));

  await expect
    .poll(() => held(letter), PATIENTLY)
    .toMatchObject({ state: "sent", recognizedText: expect.stringMatching(/,law$/) });
  expect(await held(memo)).toMatchObject({
    state: "done",
    recognizedText: `${join(office.dataDir, "dictations", memo, "audio.m4a")},medicine`,
  });
  expect(await held(plain)).toMatchObject({ state: "sent", recognizedText: null });
});

test("recognition holds up no receipt, and is taken up again after a restart", async () => {
  office = await startTestOffice({ recognizer: nodeCommand("setInterval(Date, 1000)") });
  const memo = await deliver(office, await sampleUpload(AS_MEMO));
  await office.restart({ recognizer: ECHO_ARGUMENTS });
  await expect.poll(() => held(memo), PATIENTLY).toMatchObject({ state: "done" });
});

test("a failure ends a memo as done with no text, and shows at the desk", async () => {
  const recognizer = nodeCommand("console.log('half'); console.error('no model'); process.exit(3)");
  office = await startTestOffice({ recognizer });
  const memo = await deliver(office, await sampleUpload(AS_MEMO));
  await expect
    .poll(() => held(memo), PATIENTLY)
    .toMatchObject({ state: "done", recognizedText: null, recognitionError: expect.any(String) });
  const { response } = await (
    await deskVisitor(office)
  ).open(`${office.url}/desk/dictations/${memo}`);
  expect(await response.text()).toContain("The recognizer ended with code 3. no model");
});

test("late recognition never replaces what the secretary has typed", async () => {
  const { metadata } = await sampleUpload({ recognize: true });
  const typed = advanced(arrived(metadata, "id", "hash"), "in_progress", "Typed");
  expect(afterRecognition(typed, { text: "Heard" })).toEqual(typed);
});
