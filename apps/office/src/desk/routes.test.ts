import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, expect, onTestFinished, test } from "vitest";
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
