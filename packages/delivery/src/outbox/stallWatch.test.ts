import { expect, test } from "vitest";
import { pass, signedInPhone } from "../../testing/scriptedPhone";
import { delay, json, silence } from "../../testing/scriptedWire";

test("28.8 MB at 256 kbit/s go in one attempt of 15 minutes", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockImplementation(async (request) => {
    for (let sent = 32_000; sent <= 28_800_000; sent += 32_000) {
      await delay(1000);
      request.signal.throwIfAborted();
      request.onProgress(sent, 28_800_000);
    }
    return phone.accept(request);
  });
  const id = await phone.send();
  await pass(450_000);
  expect(phone.progress[id]).toEqual({ kind: "uploading", fraction: 0.5 });
  await pass(450_000);
  expect(phone.record(id).state).toBe("sent");
  expect(phone.sendFile).toHaveBeenCalledOnce();
});

test("stalls end after 30 s and are retried after 5 s, 30 s and 2 min, across a restart; then it fails with its audio kept", async () => {
  const phone = await signedInPhone();
  const start = Date.now();
  const attemptSeconds: number[] = [];
  phone.sendFile.mockImplementation((request) => {
    attemptSeconds.push((Date.now() - start) / 1000);
    return silence(request);
  });
  const id = await phone.send();
  await pass(70_000);
  await phone.kill();
  await phone.launch();
  await pass(3_600_000);
  expect(attemptSeconds).toEqual([0, 35, 95, 245]);
  expect(phone.record(id)).toMatchObject({
    state: "failed",
    errorMessage: expect.stringContaining("no progress"),
  });
  expect([...phone.disk.files.keys()]).toEqual([phone.record(id).audio?.path]);

  await phone.outbox.retry(id);
  await pass(3_600_000);
  expect(attemptSeconds).toHaveLength(8);
});

test.each([
  [35, 2],
  [200, 4],
])(
  "an office that answers %i s after the last byte gets through in attempt %i",
  async (seconds, attempts) => {
    const phone = await signedInPhone();
    phone.sendFile.mockImplementation(async (request) => {
      const receipt = await phone.accept(request);
      await Promise.race([delay(seconds * 1000), silence(request)]);
      return receipt;
    });
    const id = await phone.send();
    await pass(30_000);
    expect(phone.record(id).errorMessage).toBe(
      "The office did not confirm the upload within 30 seconds.",
    );
    await pass(600_000);
    expect(phone.record(id)).toMatchObject({ state: "sent", errorMessage: null });
    expect(phone.sendFile).toHaveBeenCalledTimes(attempts);
  },
);

test("reports of the same byte count are no progress", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockImplementation((request) => {
    setInterval(() => request.onProgress(10, 100), 1000);
    return silence(request);
  });
  const id = await phone.send();
  await pass(31_000);
  expect(phone.record(id).delivery?.failures).toBe(1);
});

test("time in the background is no stall, and a transfer that died there uses up no retry", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockImplementationOnce(silence);
  const id = await phone.send();
  await pass(20_000);
  await phone.set({ foreground: false });
  await pass(600_000);
  await phone.set({ foreground: true });
  await pass(29_000);
  expect(phone.record(id).state).toBe("uploading");
  await pass(1000);
  expect(phone.record(id)).toMatchObject({ state: "sent", delivery: { failures: 0 } });
});

test("breaks in the background never fail a dictation, and it goes at once on return", async () => {
  const phone = await signedInPhone();
  await phone.set({ foreground: false });
  phone.sendFile.mockRejectedValue(new Error("Software caused connection abort"));
  const id = await phone.send();
  await pass(601_000);
  phone.sendFile.mockReset();
  await phone.set({ foreground: true });
  expect(phone.record(id)).toMatchObject({ state: "sent", delivery: { failures: 0 } });
});

test("a 5xx uses up a retry in the background too", async () => {
  const phone = await signedInPhone();
  await phone.set({ foreground: false });
  phone.sendFile.mockResolvedValue(json(503, {}));
  const id = await phone.send();
  await pass(155_000);
  expect(phone.record(id).state).toBe("failed");
});
