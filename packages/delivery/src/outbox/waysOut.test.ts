import fc from "fast-check";
import { expect, test } from "vitest";
import { asDraft, belongsInRetryAll, isUndelivered, StatusSync, systemClock, waysOut } from "..";
import { nextId, ONLINE, RECIPIENTS } from "../../testing/samples";
import { pass, signedInPhone } from "../../testing/scriptedPhone";
import { json, LOGIN_PAGE, NGINX_PAGE, silence } from "../../testing/scriptedWire";

const STATUSES = [302, 400, 401, 403, 404, 408, 409, 413, 422, 429, 500, 502, 503];
const badReply = fc.oneof(
  fc.constantFrom(LOGIN_PAGE, "break", "silence", "lostReply"),
  fc.record({
    status: fc.constantFrom(...STATUSES),
    body: fc.constantFrom("", NGINX_PAGE, '{"error":"no","message":"No."}'),
    retryAfter: fc.constantFrom(undefined, "20"),
  }),
);
const replies = fc.array(fc.oneof(badReply, fc.constant("good")), { maxLength: 8 });

function answerWith(reply, properly) {
  return async (request) => {
    if (reply === "good") return properly(request);
    if (reply === "silence") return silence(request);
    if (reply === "lostReply") await properly(request);
    if (typeof reply === "string") throw new Error("The network connection was lost.");
    return reply;
  };
}

/** The author waits, and signs in whenever the app asks for that. */
async function untilAtRest(phone) {
  for (let round = 0; round < 30; round++) {
    await pass(600_000);
    if (phone.onRefused.mock.calls.length > 0) {
      phone.onRefused.mockClear();
      await phone.launch();
    } else if (Object.keys(phone.progress).length === 0) return;
  }
  throw new Error("The queue never comes to rest.");
}

test("after any replies, the keys on screen bring each dictation to the office or back to Drafts", async () => {
  const script = fc.record({
    toProbes: replies,
    toUploads: replies,
    toLaterUploads: fc.oneof(badReply, fc.constant("good")),
    dropsAll: fc.boolean(),
  });
  const property = fc.asyncProperty(
    script,
    async ({ toProbes, toUploads, toLaterUploads, dropsAll }) => {
      const phone = await signedInPhone();
      const { wire, store, sendFile, onRefused, onError } = phone;
      const pairProperly = wire.pair.getMockImplementation();
      for (const reply of toProbes)
        wire.pair.mockImplementationOnce(answerWith(reply, pairProperly));
      for (const reply of toUploads)
        sendFile.mockImplementationOnce(answerWith(reply, phone.accept));
      sendFile.mockImplementation(answerWith(toLaterUploads, phone.accept));
      const ids = [await phone.send(), await phone.send({ priority: true })];
      await untilAtRest(phone);
      wire.pair.mockReset();
      if (dropsAll) {
        phone.received.length = 0;
        await new StatusSync({
          api: phone.api,
          store,
          clock: systemClock,
          device: ONLINE,
          onRefused,
          onError,
        }).refresh();
      }

      const keysOf = (id) => waysOut(phone.record(id), true);
      await phone.outbox.retry(...ids.filter((id) => keysOf(id).includes("retry")));
      await untilAtRest(phone);
      sendFile.mockReset();
      for (let id of ids) {
        if (isUndelivered(phone.record(id))) expect(phone.record(id).errorMessage).toMatch(/\.$/);
        if (keysOf(id).includes("backToDrafts")) await phone.outbox.returnToDrafts(id);
        else if (keysOf(id).includes("copyToDrafts"))
          id = store.add({ ...asDraft(phone.record(id), Date.now()), id: nextId() });
        const isAtOffice = () => phone.received.some((metadata) => metadata.id === id);
        // A draft that the office holds could be edited into a second version.
        expect(phone.record(id).state).toBe(isAtOffice() ? "sent" : "draft");
        await phone.outbox.send(id, RECIPIENTS);
        await untilAtRest(phone);
        expect(isAtOffice()).toBe(true);
      }
      expect(onError).not.toHaveBeenCalled();
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 150 });
});

test("a 422 after a broken attempt reloads the recipients, and offers a copy where there is audio to edit", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockRejectedValueOnce(new Error("Lost")).mockImplementation(async () => {
    phone.wire.pair.mockClear();
    return json(422, { error: "unknown_recipient", message: "She has left." });
  });
  const id = await phone.send();
  await pass(5000);
  expect(phone.record(id)).toMatchObject({
    errorMessage: "She has left.",
    recipientName: "Typing pool",
  });
  expect(waysOut(phone.record(id), true)).toEqual(["retry", "copyToDrafts", "remove"]);
  expect(waysOut(phone.record(id), false)).toEqual(["retry", "remove"]);
  expect(phone.wire.pair).toHaveBeenCalledOnce();
});

test("Retry all sends what failed, but not what was copied or what the office dropped", async () => {
  const phone = await signedInPhone();
  phone.sendFile.mockResolvedValue(json(413, {}));
  const [first, copied, dropped, last] = [
    await phone.send(),
    await phone.send(),
    await phone.send(),
    await phone.send(),
  ];
  phone.record(copied).delivery.wasCopied = true;
  phone.record(dropped).serverId = "7";
  phone.sendFile.mockReset();
  await phone.outbox.retry(
    ...phone.store
      .all()
      .filter(belongsInRetryAll)
      .map(({ id }) => id),
  );
  await pass();
  expect(phone.received.map(({ id }) => id)).toEqual([first, last]);
});
