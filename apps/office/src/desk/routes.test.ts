import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import { deskVisitor } from "../../testing/deskVisitor";
import { call, deliver, jpegLike, outcomeOf, sampleUpload } from "../../testing/sampleUpload";
import { startTestOffice } from "../../testing/testOffice";
import { Visitor } from "../../testing/visitor";

const office = await startTestOffice();
const desk = `${office.url}/desk`;
const secretary = await deskVisitor(office);
const lawyer = await office.accessToken("lawyer");
afterAll(() => office.stop());

const read = async (url: string): Promise<string> => (await secretary.open(url)).response.text();
const statusOf = (serverId: string): Promise<object> =>
  outcomeOf(call(office, lawyer, `GET /dictations/${serverId}`));
const hiddenFieldsIn = (page: string): Record<string, string> =>
  Object.fromEntries(
    [...page.matchAll(/"hidden" name="(\w+)" value="([^"]*)"/g)].map((it) => it.slice(1)),
  );

test("only the signed-in secretary sees or changes anything", async () => {
  const serverId = await deliver(office, await sampleUpload());
  const page = `${desk}/dictations/${serverId}`;
  const author = new Visitor(office.fetch);
  const refused = await author.submit(`${desk}/sign-in`, {
    userName: "lawyer",
    password: office.password,
  });
  expect(await refused.response.text()).toContain("Only the secretary");
  const guesser = await deskVisitor({ ...office, password: "guess" });
  const signedOut = await deskVisitor(office);
  await signedOut.submit(`${desk}/sign-out`, {});

  for (const visitor of [author, guesser, signedOut]) {
    for (const url of [desk, page, `${page}/audio.m4a`]) {
      expect((await visitor.open(url)).url.href).toBe(`${desk}/sign-in`);
    }
    await visitor.submit(page, { state: "done" });
  }
  expect(await statusOf(serverId)).toMatchObject({ state: "sent" });
});

test("a dictation is shown whole, with markup as text", async () => {
  const upload = await sampleUpload(
    {
      title: "<b>title",
      instruction: "<b>instruction",
      fields: [{ label: "<b>label", value: "<b>value" }],
      barcode: "<b>004711",
      vocabulary: "medical_law",
      priority: true,
    },
    { photos: Array.from({ length: 10 }, jpegLike) },
  );
  const serverId = await deliver(office, upload);
  await office.setState(serverId, "in_progress", "</textarea><b>text");

  const page = await read(`${desk}/dictations/${serverId}`);
  for (const text of ["title", "instruction", "label", "value", "004711", "text"]) {
    expect(page).toContain(`&lt;b&gt;${text}`);
  }
  for (const text of ["Priority", "Medical law", "Nora Quinn"]) expect(page).toContain(text);
  expect(page.match(/<img/g)).toHaveLength(10);
  expect(page + (await read(desk))).not.toContain("<b>");
});

test("audio is served in ranges, photos whole, and no other file at all", async () => {
  const upload = await sampleUpload({}, { photos: [jpegLike()] });
  const page = `${desk}/dictations/${await deliver(office, upload)}`;
  const { response } = await secretary.open(`${page}/audio.m4a`, {
    headers: { Range: "bytes=4-99" },
  });
  expect(response.status).toBe(206);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-type": "audio/mp4",
    "cache-control": "no-store",
  });
  expect(new Uint8Array(await response.arrayBuffer())).toEqual(upload.audio.slice(4, 100));

  const photo = await secretary.open(`${page}/${upload.metadata.attachments[0]!.id}.jpg`);
  expect(new Uint8Array(await photo.response.arrayBuffer())).toEqual(upload.photos[0]);
  expect((await secretary.open(`${page}/..%2F..%2Fsecrets.json`)).response.status).toBe(404);
});

test("the secretary's state and text reach the author, and a stale page undoes neither", async () => {
  const serverId = await deliver(office, await sampleUpload());
  const page = `${desk}/dictations/${serverId}`;
  await secretary.submit(page, { state: "in_progress", text: "" });
  expect(await statusOf(serverId)).toMatchObject({ state: "in_progress", recognizedText: null });
  await secretary.submit(page, { state: "done", text: "Dear Sir,\r\nthank you." });
  await secretary.submit(page, { state: "in_progress", text: "" });
  expect(await statusOf(serverId)).toMatchObject({
    state: "done",
    recognizedText: "Dear Sir,\nthank you.",
  });
});

test("a stale page replaces no text that it has not shown, and gets its own typing back", async () => {
  const serverId = await deliver(office, await sampleUpload());
  const page = `${desk}/dictations/${serverId}`;
  await office.setState(serverId, "in_progress", "Heard");
  const stale = hiddenFieldsIn(await read(page));
  await secretary.submit(page, { ...stale, state: "done", text: "Finished" });

  await secretary.submit(page, { ...stale, state: "done", text: "Heard" });
  const { response } = await secretary.submit(page, { ...stale, state: "done", text: "Other" });
  expect(await statusOf(serverId)).toMatchObject({ recognizedText: "Finished" });
  const refusal = await response.text();
  expect(refusal).toMatch(/Other<\/textarea>.*Not saved.*Finished/s);

  await secretary.submit(page, { ...hiddenFieldsIn(refusal), state: "done", text: "Other" });
  expect(await statusOf(serverId)).toMatchObject({ recognizedText: "Other" });
});

test("text posted after the sign-in has lapsed is saved by the next sign-in", async () => {
  const serverId = await deliver(office, await sampleUpload());
  const page = `${desk}/dictations/${serverId}`;
  const visitor = await deskVisitor(office);
  const clock = vi.spyOn(Date, "now").mockReturnValue(Date.now() + 13 * 3_600_000);
  let { response } = await visitor.submit(page, { state: "done", text: "Dear Sir,\r\nthanks." });
  clock.mockRestore();
  await visitor.submit(`${desk}/sign-out`, {});

  for (const password of ["mistyped", office.password]) {
    expect(await statusOf(serverId)).toMatchObject({ recognizedText: null });
    const kept = hiddenFieldsIn(await response.text());
    ({ response } = await visitor.submit(page, { ...kept, userName: "secretary", password }));
  }
  expect(await statusOf(serverId)).toMatchObject({
    state: "done",
    recognizedText: "Dear Sir,\nthanks.",
  });
});

test("Sign out ends the cookie itself, and no other sign-in", async () => {
  const fetch = vi.fn(office.fetch);
  const visitor = await deskVisitor({ ...office, fetch });
  const signedInRequest = fetch.mock.lastCall!;
  expect((await office.fetch(...signedInRequest)).status).toBe(200);
  await visitor.submit(`${desk}/sign-out`, {});
  await office.restart();
  expect((await office.fetch(...signedInRequest)).status).toBe(303);
  expect((await secretary.open(desk)).url.href).toBe(desk);
});

test("a row shows the time of day, and the barcode or else the first field", async () => {
  const fields = [{ label: "Client", value: "Okonkwo" }];
  await deliver(office, await sampleUpload({ title: "Scanned", fields, barcode: "2027/A14" }));
  await deliver(office, await sampleUpload({ title: "Typed", fields, barcode: null }));
  const rows = (await read(desk)).split("<li>");
  expect(rows.find((row) => row.includes("Scanned"))).toMatch(/2027\/A14.*\d\d:\d\d<\/time>/s);
  expect(rows.filter((row) => row.includes("Client: Okonkwo"))).toEqual([
    expect.stringContaining("Typed"),
  ]);
});

test("a form posted from another site changes nothing", async () => {
  const serverId = await deliver(office, await sampleUpload());
  const { response } = await secretary.open(`${desk}/dictations/${serverId}`, {
    method: "POST",
    headers: { Origin: "https://elsewhere.example" },
    body: new URLSearchParams({ state: "done" }),
  });
  expect(response.status).toBe(403);
  expect(await statusOf(serverId)).toMatchObject({ state: "sent" });
});

test("priority work is listed first, and a damaged folder is named", async () => {
  await deliver(office, await sampleUpload({ title: "Urgent", priority: true }));
  await deliver(office, await sampleUpload({ title: "Routine" }));
  const damaged = await deliver(office, await sampleUpload());
  const folder = join(office.dataDir, "dictations", damaged);
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, "metadata.json"), "{");
  expect(await read(desk)).toMatch(new RegExp(`${damaged} cannot be read.*Urgent.*Routine`, "s"));
});
