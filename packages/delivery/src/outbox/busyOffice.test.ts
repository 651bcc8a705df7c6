/** Trouble that speaks for the whole office holds up the whole queue, and fails none of it. */

import { expect, test } from "vitest";
import { RECIPIENTS, sampleDraft } from "../../testing/samples";
import { pass, signedInPhone } from "../../testing/scriptedPhone";
import { json, NGINX_PAGE, silence } from "../../testing/scriptedWire";
import { frozen } from "./transitions";

async function phoneWithQueue(count) {
  const phone = await signedInPhone();
  const ids = Array.from({ length: count }, () =>
    phone.store.add(frozen(sampleDraft(), RECIPIENTS, "", Date.now())),
  );
  return { phone, ids };
}

test("500 queued dictations outlast one 429 and 155 s of 503, and go by themselves", async () => {
  const { phone, ids } = await phoneWithQueue(500);
  phone.wire.pair
    .mockResolvedValueOnce(json(429, { error: "slow_down", message: "Slow down." }))
    .mockResolvedValue(json(503, { message: "Back at noon." }));
  phone.outbox.syncNow();
  await pass(160_000);
  expect(phone.progress[ids[499]]).toMatchObject({
    message: expect.stringMatching(/maintenance\. Back at noon/),
  });
  phone.wire.pair.mockReset();
  await pass(30_000);
  expect(phone.received.map(({ id }) => id)).toEqual(ids);
  expect(phone.store.all().filter(({ delivery }) => delivery.failures > 0)).toEqual([]);
});

test("after Retry-After: 20 nothing is asked of the office for 20 s, whatever the author does", async () => {
  const { phone, ids } = await phoneWithQueue(4);
  phone.sendFile.mockResolvedValueOnce({ status: 429, body: NGINX_PAGE, retryAfter: "20" });
  const start = Date.now();
  phone.outbox.syncNow();
  await pass(10_000);
  phone.wire.fetch.mockClear();
  ids.push(await phone.send());
  phone.outbox.syncNow();
  await expect(phone.api.getStatus("7")).rejects.toThrow(/too many requests/);
  await pass(1000);
  expect(phone.progress[ids[3]]).toMatchObject({ reason: "heldUp", at: start + 20_000 });
  await pass(8999);
  expect(phone.wire.fetch).not.toHaveBeenCalled();
  expect(phone.sendFile).toHaveBeenCalledOnce();
  await pass(1);
  expect(phone.received.map(({ id }) => id)).toEqual(ids);
});

test("an office that answers only uploads with 503 costs one dictation its retries, not all", async () => {
  const { phone, ids } = await phoneWithQueue(5);
  phone.sendFile.mockResolvedValue(json(503, { message: "The archive is full." }));
  phone.outbox.syncNow();
  await pass(155_000);
  expect(phone.sendFile).toHaveBeenCalledTimes(4);
  phone.sendFile.mockReset();
  await pass(30_000);
  expect(phone.received.map(({ id }) => id)).toEqual(ids.slice(1));
  expect(phone.record(ids[0]).errorMessage).toMatch(/The archive is full/);
});

test("behind a gateway's HTML 403 the author stays signed in, and the queue says why and goes on return", async () => {
  const phone = await signedInPhone();
  const { pair, token } = phone.wire;
  for (const route of [pair, token]) route.mockResolvedValue({ status: 403, body: NGINX_PAGE });
  const id = await phone.send();
  await pass(2 * 3_600_000);
  expect(phone.progress[id]).toMatchObject({ message: expect.stringMatching(/gateway.*VPN/) });
  for (const route of [pair, token]) route.mockReset();
  await pass(30_000);
  expect(phone.record(id)).toMatchObject({ state: "sent", delivery: { failures: 0 } });
  expect(phone.onRefused).not.toHaveBeenCalled();
});

test("a gateway that blocks one upload alone holds up no other", async () => {
  const phone = await signedInPhone();
  const blocked = sampleDraft().id;
  phone.sendFile.mockImplementation(async (request) =>
    request.path.includes(blocked) ? { status: 403, body: NGINX_PAGE } : phone.accept(request),
  );
  await phone.send({ id: blocked });
  expect(phone.record(await phone.send()).state).toBe("sent");
  await pass(155_000);
  expect(phone.record(blocked)).toMatchObject({
    state: "failed",
    delivery: { mayBeAtOffice: false },
  });
  expect(phone.onRefused).not.toHaveBeenCalled();
});

test("a probe that hangs shows as connecting, and then as no answer", async () => {
  const phone = await signedInPhone();
  phone.wire.pair.mockImplementation(silence);
  const id = await phone.send();
  expect(phone.progress[id]).toEqual({ kind: "connecting" });
  await pass(30_000);
  expect(phone.progress[id]).toEqual({ kind: "waiting", reason: "unreachable" });
});
