import { expect, test, vi } from "vitest";
import { nextId, writeAudio } from "../../testing/samples";
import { pass, signedInPhone } from "../../testing/scriptedPhone";
import { json, LOGIN_PAGE } from "../../testing/scriptedWire";

test.each([
  LOGIN_PAGE,
  { status: 200, body: "" },
  { status: 307, body: "" },
  { status: 404, body: "<h1>Not Found</h1>" },
  json(200, { profile: {} }),
])("pairing that is answered with %j is unreachable", async (reply) => {
  const phone = await signedInPhone();
  phone.wire.pair.mockResolvedValue(reply);
  await expect(phone.newApi().pair()).rejects.toMatchObject({
    kind: "unreachable",
    message: expect.stringMatching(/^Server unreachable/),
  });
});

test("an answer whose body never ends times out after 30 seconds", async () => {
  const phone = await signedInPhone();
  phone.wire.fetch.mockResolvedValue(new Response(new ReadableStream()));
  await Promise.all([
    expect(phone.newApi().pair()).rejects.toThrow(/^Server unreachable/),
    pass(30_000),
  ]);
});

test("an answer without end is refused after its first megabyte", async () => {
  const phone = await signedInPhone();
  const pull = vi.fn((stream) => stream.enqueue(new Uint8Array(100_000).fill(32)));
  phone.wire.fetch.mockResolvedValue(new Response(new ReadableStream({ pull })));
  await expect(phone.api.getStatus("7")).rejects.toThrow(/larger than the 1 MB/);
  expect(pull.mock.calls.length).toBeLessThan(15);
  expect(phone.wire.fetch.mock.lastCall?.[1].signal?.aborted).toBe(true);
});

test("a 404 means that the office dropped a dictation only if the office itself answers", async () => {
  const phone = await signedInPhone();
  await expect(phone.api.getStatus("7")).rejects.toMatchObject({ kind: "dropped" });
  phone.wire.pair.mockResolvedValue({ status: 404, body: "404 page not found" });
  await expect(phone.api.getStatus("7")).rejects.toMatchObject({ kind: "unreachable" });
});

test("short requests follow no redirect, send no cookie and are not cached", async () => {
  const phone = await signedInPhone();
  await phone.newApi().pair();
  const guarded = [
    expect.any(String),
    {
      redirect: "manual",
      credentials: "omit",
      headers: { "Cache-Control": expect.stringContaining("no-store") },
    },
  ];
  expect(phone.wire.fetch.mock.calls).toMatchObject([guarded, guarded]);
});

test("a serverId stays one path segment", async () => {
  const phone = await signedInPhone();
  const serverId = "2026/17?x#y";
  phone.wire.status.mockResolvedValue(json(200, { serverId, state: "sent", events: [] }));
  await phone.newApi().getStatus(serverId);
  expect(phone.wire.fetch.mock.lastCall?.[0]).toBe(
    "https://office.test/dictations/2026%2F17%3Fx%23y",
  );
});

test.each([
  ["an unknown state", { serverId: "a", state: "archived", events: [] }],
  [
    "another dictation's text",
    { serverId: "b", state: "done", events: [], recognizedText: "Not yours" },
  ],
])("a status with %s is not believed", async (_what, body) => {
  const phone = await signedInPhone();
  phone.wire.status.mockResolvedValue(json(200, body));
  await expect(phone.newApi().getStatus("a")).rejects.toThrow(/cannot read/);
});

test("the body is standard multipart, written in small pieces, with none of the phone's own facts", async () => {
  const phone = await signedInPhone();
  const audio = new Uint8Array(2_500_000).map((_, index) => index % 251);
  const photo = { id: nextId(), type: "photo" as const, sizeBytes: 3, path: "private/photo.jpg" };
  await phone.disk.append(photo.path, Uint8Array.of(1, 2, 3));
  phone.prepareAudio.mockResolvedValue(await writeAudio(phone.disk, "private", audio));
  const append = vi.spyOn(phone.disk, "append");
  let sent = new Response();
  phone.sendFile.mockImplementation((request) => {
    sent = new Response(phone.disk.bytesOf(request.path).slice(), { headers: request.headers });
    return phone.accept(request);
  });
  await phone.send({ attachments: [photo] });

  const form = await sent.formData();
  expect([...form].map(([name, part]) => [name, (part as File).name])).toEqual([
    ["metadata", undefined],
    ["audio", "audio.m4a"],
    ["photo", `${photo.id}.jpg`],
  ]);
  expect(form.get("metadata")).not.toMatch(/private|delivery|templateName/);
  expect(Buffer.from(await (form.get("audio") as File).arrayBuffer()).equals(audio)).toBe(true);
  expect(Math.max(...append.mock.calls.map(([, bytes]) => bytes.length))).toBeLessThanOrEqual(
    2 ** 20,
  );
});
