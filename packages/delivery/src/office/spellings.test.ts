/** Offices that we did not write say the same things in other ways. */

import { expect, test } from "vitest";
import { pairingFor } from "../../testing/samples";
import { signedInPhone } from "../../testing/scriptedPhone";
import { json, NGINX_PAGE } from "../../testing/scriptedWire";
import { readPairing, readStatus } from "./readAnswers";
import { reasonOf } from "./reasons";
import { busyUntilOf } from "./reply";

const PAIRING = pairingFor("lawyer");
const AT = "2026-03-02T09:16:01.000Z";
const STATUS = {
  serverId: "7",
  state: "in_progress",
  events: [{ state: "sent", at: AT }],
  recognizedText: "Text",
};
const pairingOf = (body) => readPairing(json(200, body), 1);
const statusOf = (changes) => readStatus(json(200, { ...STATUS, ...changes }), "7", 1);

/** Every way to replace one value, however deep, with `odd`. */
function* withOneOdd(value, odd, path = "") {
  if (path) yield [path, odd];
  if (typeof value !== "object" || !value) return;
  for (const key of Object.keys(value)) {
    for (const [at, changed] of withOneOdd(value[key], odd, `${path}.${key}`))
      yield [at, Object.assign(structuredClone(value), { [key]: changed })];
  }
}

test.each([[null], [undefined], [""], [false], [[]], [{}], [{ odd: [null] }]])(
  "%j blocks a pairing or a status only in place of what proves whose it is",
  (odd) => {
    const blocking = (body, read) =>
      [...withOneOdd(body, odd)].flatMap(([path, changed]) => {
        try {
          read(changed);
          return [];
        } catch {
          return path;
        }
      });
    expect(blocking(PAIRING, pairingOf)).toEqual([".profile", ".profile.authorCode"]);
    expect(blocking(STATUS, statusOf)).toEqual([".serverId", ".state"]);
  },
);

test.each([
  ["PascalCase", (text) => text.replace(/"(\w)(?=\w*":)/g, (it) => it.toUpperCase())],
  ["snake_case", (text) => text.replace(/[A-Z](?=\w*":)/g, (it) => `_${it.toLowerCase()}`)],
  [
    "enum names",
    (text) =>
      text
        .replace("in_progress", "InProgress")
        .replace(/"(law|medical_law|aac|sent)"/g, (it) => it.toUpperCase()),
  ],
  ["a byte-order mark", (text) => `\ufeff${text}\r\n`],
  ["a list as a numbered object", (text) => text.replace(/\[(\{[^[]*?\})]/g, '{"2":$1}')],
  ["one item without brackets", (text) => text.replace(/\[(\{[^[]*?\})]/g, "$1")],
])("replies with %s mean the same", (_name, respell) => {
  const reply = (body) => ({ status: 200, body: respell(JSON.stringify(body)) });
  expect(reply(PAIRING)).not.toEqual(json(200, PAIRING));
  expect(readPairing(reply(PAIRING), 1)).toEqual(PAIRING);
  expect(readStatus(reply(STATUS), "7", 1)).toEqual(STATUS);
});

test("a template with an unknown vocabulary and null fields works without them", () => {
  const templates = [{ id: 3, name: "X-ray", defaultVocabulary: "radiology", fields: null }];
  expect(
    pairingOf({ ...PAIRING, templates, vocabularies: ["law", "radiology"], codecs: null }),
  ).toMatchObject({
    templates: [{ id: "3", defaultRecipientId: null, defaultVocabulary: "none", fields: [] }],
    vocabularies: ["law"],
    codecs: ["aac"],
  });
});

test("numbers keep every digit", () => {
  const body = '{"profile":{"authorCode":9007199254740993,"serverVersion":8.10}}';
  expect(readPairing({ status: 201, body }, 1).profile).toMatchObject({
    authorCode: "9007199254740993",
    serverVersion: "8.10",
  });
});

test.each([
  "2026-03-02T10:16:01+01:00",
  "2026-03-02T10:16:01.0000000+0100",
  "2026-03-02 10:16:01+01",
  "2026-03-02 04:16:01 -0500",
  "2026-03-02 09:16:01 UTC",
  "2026-03-02T10:16:01+01:00[Europe/Berlin]",
  "Mon, 02 Mar 2026 09:16:01 GMT",
  "/Date(1772442961000+0100)/",
  1772442961,
  1772442961000,
  new Date(AT).toLocaleString("sv"),
])("the time %j is understood", (at) => {
  expect(statusOf({ events: [{ state: "sent", at }] })).toEqual(STATUS);
});

test.each(["02/03/2026", "soon", 1e18])("the time %j is not guessed at", (at) => {
  expect(statusOf({ events: [{ state: "sent", at }] }).events).toEqual([]);
});

test.each([
  (hash) => hash.toUpperCase().replace(/..(?!$)/g, "$&-"),
  (hash) => Buffer.from(hash, "hex").toString("base64"),
])("a receipt counts with its id in capitals and its hash in spelling %#", async (respell) => {
  const phone = await signedInPhone();
  phone.sendFile.mockImplementation(async (request) => {
    const { id, audioSha256 } = JSON.parse((await phone.accept(request)).body);
    const receipt = {
      ServerId: 412,
      ID: `{${id.toUpperCase()}}`,
      audio_sha256: respell(audioSha256),
    };
    return { status: 202, body: `\ufeff${JSON.stringify(receipt)}` };
  });
  const id = await phone.send({ id: "7c9e6679-7425-40de-944b-e07fc1f90ae7" });
  expect(phone.record(id)).toMatchObject({ state: "sent", serverId: "412" });
});

test.each([
  json(422, { error: "closed", message: "We are closed" }),
  json(422, { title: "Unprocessable", detail: "We are closed." }),
  json(422, { error: { code: 7, message: "We are closed" } }),
  json(422, { errors: [{ detail: "We are closed" }] }),
  json(400, { error: "Bad Request", message: ["We are", "closed"] }),
  json(400, { Message: "We are closed" }),
  json(400, { error: "We are closed" }),
  { status: 400, body: "We are closed\n" },
])("the office's words are found in %j", (reply) => {
  expect(reasonOf(reply)).toBe("We are closed.");
});

test.each([
  [{ status: 413, body: NGINX_PAGE }, /too large for the office's server.*fewer photos\.$/],
  [{ status: 403, body: NGINX_PAGE }, /gateway blocks/],
  [{ status: 502, body: NGINX_PAGE }, /does not answer its gateway/],
  [{ status: 503, body: "" }, /busy or down/],
  [
    json(500, { message: "The archive is full." }),
    /has a fault \(HTTP 500\)\. The archive is full/,
  ],
  [json(404, { code: "ProfileNotFound" }), /^Profile not found/],
  [json(418, {}), /without a reason \(HTTP 418\)/],
])("%j is explained", (reply, reason) => {
  expect(reasonOf(reply)).toMatch(reason);
});

test.each([
  ["20", 20_000],
  ["Mon, 02 Mar 2026 09:17:01 GMT", 60_000],
  ["86400", 900_000],
  ["-5", 0],
  ["soon", 0],
])("Retry-After: %s means %i ms", (retryAfter, waitMs) => {
  const now = Date.parse(AT);
  expect(busyUntilOf({ status: 429, body: "", retryAfter }, now)).toBe(now + waitMs);
});
