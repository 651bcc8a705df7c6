import { createHash } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { aacFile } from "@dictation/office/testing/aacFile";
import { expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native/pure";
import { keychain, storage } from "../fakes";
import { launch, quit, until } from "./support/app";
import { link, onlyArrivalAt } from "./support/author";
import { button, goBack, openTab, see, tap } from "./support/controls";
import { runOffice } from "./support/office";

const office = runOffice();

// Users hold values like these. Never change them to fit the code.
const SETTINGS = `{"version":1,"value":
  {"pushToTalk":true,"defaultMode":"overwrite","quality":"high","wifiOnly":false}}`;
const linkTo = (url: string): string => `{"version":1,"value":{"step":"signIn","signedIn":true,
  "office":{"serverUrl":"${url}","authorizationEndpoint":"${url}/auth","tokenEndpoint":"${url}/token"},
  "pairing":{"profile":{"id":"lawyer","displayName":"Helen Marsh","authorCode":"HMA",
    "serverVersion":"8.0","recipients":[{"id":"nora-quinn","name":"Nora Quinn"}]},
    "templates":[{"id":"letter","name":"Letter","defaultRecipientId":"nora-quinn",
      "defaultVocabulary":"law","fields":["Client"]}],
    "vocabularies":["none","law"],"codecs":["aac"]},
  "linkedAt":"2027-01-04T08:00:00.000Z"}}`;
const signInAt = (url: string): string =>
  `{"version":1,"serverUrl":"${url}","clientId":"dictation-phone","renewAt":null}`;

const [DRAFT_ID, QUEUED_ID, MEMO_ID] = [1, 2, 3].map(
  (n) => `00000000-0000-4000-8000-00000000000${n}`,
);
const TIMES = `"createdAt":"2027-01-04T09:00:00.000Z","updatedAt":"2027-01-04T09:05:00.000Z"`;
const LETTER = `"kind":"dictation","templateId":"letter","templateName":"Letter","titleTyped":true,
  "instruction":"Two copies","recipientId":"nora-quinn","vocabulary":"law","recognize":true,
  "priority":true,"barcode":"004711","fields":[{"label":"Client","value":"Müller"}],
  "quality":"standard","recovered":false,"attachments":[],"serverId":null,"hasText":false,
  "errorMessage":null,${TIMES}`;
const DRAFT = `{"version":1,"dictation":{"id":"${DRAFT_ID}","title":"Lease","state":"draft",
  "durationMs":0,"audio":null,"delivery":null,"events":[],${LETTER}}}`;
const queuedWith = (path: string, audio: Uint8Array): string => `{"version":1,"dictation":{
  "id":"${QUEUED_ID}","title":"Appeal","state":"queued","durationMs":2000,
  "audio":{"codec":"aac","sizeBytes":${audio.length},"sha256":"${sha256(audio)}","path":"${path}"},
  "delivery":{"queuedAt":"2027-01-04T09:05:00.000Z","failures":1,"retryAt":null,
    "mayBeAtOffice":true,"doneSeenAt":null},
  "events":[{"state":"queued","at":"2027-01-04T09:05:00.000Z"}],${LETTER}}}`;
const MEMO = `{"version":1,"dictation":{"id":"${MEMO_ID}","kind":"memo","title":"Memo","state":"done",
  "templateId":null,"templateName":"Memo","titleTyped":false,"instruction":"","recipientId":null,
  "vocabulary":"none","recognize":true,"priority":false,"barcode":null,"fields":[],"durationMs":3000,
  "quality":"high","recovered":false,"attachments":[],"audio":null,"serverId":"7","hasText":true,
  "delivery":{"queuedAt":"2027-01-04T09:01:00.000Z","failures":0,"retryAt":null,"mayBeAtOffice":true,
    "sentAt":"2027-01-04T09:02:00.000Z","doneSeenAt":"2027-01-04T09:05:00.000Z"},
  "events":[{"state":"done","at":"2027-01-04T10:04:00+01:00"}],"errorMessage":null,${TIMES}}}`;

function sha256(data: string | Uint8Array): string {
  return createHash("sha256").update(data).digest("hex");
}

test("a version 1 phone opens signed in, with its settings and dictations, and sends what was queued", async () => {
  // Only the office can make a token that it accepts.
  await launch();
  await link(office);
  await quit();
  const token = keychain.items.get("office.access-token")!;
  keychain.items.set("office.sign-in", { ...token, secret: signInAt(office.url) });
  storage.reinstall();
  await AsyncStorage.clear();

  const account = `accounts/${sha256(`${office.url}\nHMA`).slice(0, 32)}`;
  const audio = await aacFile(2000, { sampleRate: 16_000, seed: 1 });
  const audioPath = `${account}/${QUEUED_ID}/audio.m4a`;
  await AsyncStorage.multiSet([
    ["settings", SETTINGS],
    ["link", linkTo(office.url)],
    [`${account}/open/${QUEUED_ID}`, queuedWith(audioPath, audio)],
    [`${account}/delivered/${MEMO_ID}`, MEMO],
  ]);
  for (const [path, content] of Object.entries({
    "vault-keys/office.sign-in": "",
    "vault-keys/office.access-token": "",
    [audioPath]: audio,
    [`${account}/${DRAFT_ID}/record/3.json`]: DRAFT,
    [`${account}/${MEMO_ID}/recognized/1.json`]: '{"version":1,"text":"Call the curt"}',
    [`${account}/${MEMO_ID}/edited/2.json`]: '{"version":1,"text":"Call the court"}',
  })) {
    const file = join(storage.documents, "dictation", path);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, content);
  }

  await launch();
  const { folder, metadata } = await onlyArrivalAt(office);
  expect(readFileSync(join(folder, "audio.m4a")).equals(audio)).toBe(true);
  expect(metadata).toMatchObject({ title: "Appeal", fields: [{ value: "Müller" }] });

  await tap(/^Lease.*Priority.*004711/);
  await see("Overwrite mode");
  await button("Hold to talk");
  await goBack();
  await openTab("Memos");
  await tap(/Yourself.*Done/);
  await until(() => screen.getByDisplayValue("Call the court"));
});
