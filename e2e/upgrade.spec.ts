import { cpSync, readdirSync, readFileSync, statSync } from "node:fs";
import { join, sep } from "node:path";
import { WEB_ROOT } from "../scripts/webBuild";
import { expect, expectPieces, test } from "./support/test";

const FIXTURE = join(import.meta.dirname, "../fixtures/version1/browser");
const FILES = join(FIXTURE, "files");

test.use({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async setup({}, provide, info) {
    const dataDir = info.outputPath("office");
    cpSync(join(FIXTURE, "office"), dataDir, { recursive: true });
    // No app is served until the old data is in place.
    await provide({ office: { dataDir, origin: "https://office.test", webRoot: undefined } });
  },
});

async function writeFiles(files) {
  for (const [names, base64] of files) {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1))
      folder = await folder.getDirectoryHandle(name, { create: true });
    const file = await folder.getFileHandle(names.at(-1), { create: true });
    await new Blob([Uint8Array.fromBase64(base64)]).stream().pipeTo(await file.createWritable());
  }
}

function writeDatabase([database, storeName, json]) {
  const request = indexedDB.open(database);
  request.onupgradeneeded = () => {
    const store = request.result.createObjectStore(storeName);
    for (const [key, value] of Object.entries(JSON.parse(json))) store.put(value, key);
  };
  return new Promise((resolve) => (request.onsuccess = () => resolve(request.result.close())));
}

test.beforeEach(async ({ author: { page }, office }) => {
  const files = readdirSync(FILES, { recursive: true })
    .filter((path) => statSync(join(FILES, path)).isFile())
    .map((path) => [path.split(sep), readFileSync(join(FILES, path), "base64")]);
  const read = (name) => readFileSync(join(FIXTURE, name), "utf8");
  await page.evaluate(writeFiles, files);
  await page.evaluate(writeDatabase, ["records", "records", read("keyValues.json")]);
  await page.evaluate(writeDatabase, ["keyval-store", "keyval", read("secureStore.json")]);
  await office.restart({ webRoot: WEB_ROOT });
  await page.reload();
});

test("all that version 1 stored in a browser opens whole, with no new sign-in", async ({
  author,
}) => {
  const { page } = author;
  const duration = page.getByTestId("duration");
  await author.tap(/^Killed in mid-take/);
  await expect(author.text(/0\.7 s was recovered/)).toBeVisible();
  await expect(duration).toHaveText("0:00.9");

  await author.tap("Back", /^Edited draft.*Priority/);
  await expect(duration).toHaveText("0:00.8");
  await author.tap("Undo");
  await expect(duration).toHaveText("0:01.2");
  await author.tap("Jump to start", "Play");
  await author.until("cursor", 1.2);
  await author.untilStored(4);
  const edited = await author.send();
  expect(edited.metadata).toMatchObject({
    title: "Edited draft",
    durationMs: 1200,
    recipientId: "tom-adeyemi",
    instruction: "Two copies",
    barcode: "004711",
    fields: expect.arrayContaining([{ label: "Client", value: "Müller" }]),
    attachments: [{ sizeBytes: 863 }, { sizeBytes: 906 }],
  });

  await author.tap(/^Failed letter.*The typing pool is closed/, "Retry", "Back");
  const received = new Map((await author.untilStored(6)).map((it) => [it.metadata.title, it]));
  const cut = received.get("Queued with a cut");
  expect(received.get("Failed letter").metadata.durationMs).toBe(1150);
  expect(cut.metadata).toMatchObject({ durationMs: 1217, attachments: [{ sizeBytes: 863 }] });
  expectPieces(await author.piecesOf(cut), [
    [0, 0.54],
    [1.12, 1.8],
  ]);

  await author.tap(/^Sent letter.*Sent/, "Play");
  await expect(author.text(/^0:01 \//)).toBeVisible();
  await author.tap("Back", /^Done letter.*Done/);
  await expect(author.text("Dear Ms Hart, thank you for your letter.")).toBeVisible();
  await author.tap("Back");
  await author.tab("Settings");
  await expect(page.getByRole("radio", { checked: true })).toHaveText([/Overwrite/, /High/]);
  await expect(page.getByRole("switch", { name: "Wi-Fi only" })).toBeChecked();
  await author.tab("Memos");
  await author.tap(/^Call the court.*Done/);
  await expect(author.field("Text")).toHaveValue("Call the court.");
});
