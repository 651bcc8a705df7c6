import { piecesIn } from "./support/media";
import { expect, expectPieces, test } from "./support/test";

test.beforeEach(({ author }) => author.link());

test("check 2: a new draft from a template", async ({ author }) => {
  await author.beginDictation();
  const spoken = await author.speak(10);
  await author.tap("Back");
  await expect(author.button(/^Letter/)).toHaveText(/^LetterLetter.*0:1[01]Today \d\d:\d\d$/);
  await author.tap(/^Letter/);
  expect(await author.seconds("cursor")).toBe(spoken);
  expectPieces(await author.piecesOf(await author.send()), [[0, spoken]]);
});

test("check 3: insert", async ({ author }) => {
  await author.beginDictation();
  const first = await author.speak(10);
  await author.tap("Jump to start", "Forward 5 seconds");
  const inserted = await author.speak(3);
  expect(Math.abs((await author.seconds("duration")) - 13)).toBeLessThan(1);

  await author.page.evaluate(() => {
    const { start } = AudioBufferSourceNode.prototype;
    window.played = [];
    AudioBufferSourceNode.prototype.start = function (when) {
      window.played.push(this.buffer.getChannelData(0).join());
      start.call(this, when);
    };
  });
  await author.tap("Jump to start", "Play");
  await author.until("cursor", 9);
  await author.tap("Stop");
  const played = (await author.page.evaluate(() => window.played.join())).split(",").map(Number);
  const expected = [
    [0, 5],
    [0, inserted, "second"],
    [5, first],
  ];
  expectPieces(piecesIn(played), expected);
  expectPieces(await author.piecesOf(await author.send()), expected);
});

test("check 4: overwrite", async ({ author }) => {
  await author.beginDictation();
  await author.speak(10);
  await author.goTo(8);
  await author.choose("Overwrite");
  const overwritten = await author.speak(4);
  expect(Math.abs((await author.seconds("duration")) - 12)).toBeLessThan(1);
  expectPieces(await author.piecesOf(await author.send()), [
    [0, 8],
    [0, overwritten, "second"],
  ]);
});

test("check 5: cut", async ({ author }) => {
  await author.beginDictation();
  const spoken = await author.speak(12);
  await author.cut(2, 4);
  expect(await author.seconds("duration")).toBeCloseTo(spoken - 2, 0);
  expectPieces(await author.piecesOf(await author.send()), [
    [0, 2],
    [4, spoken],
  ]);
});

test.describe(() => {
  test.use({ setup: { browser: { permissions: [] } } });
  test("check 11: microphone denied", async ({ author }) => {
    await author.beginDictation();
    await expect(author.text("Microphone access is off")).toBeVisible();
    await expect(author.button("Open settings")).toBeVisible();
    await expect(author.button("Record")).toBeHidden();
  });
});

test("a take survives a killed browser, in its mode and place, and can be undone", async ({
  author,
  device,
}) => {
  await author.beginDictation();
  const first = await author.speak(8);
  await author.goTo(2);
  await author.choose("Overwrite");
  await author.tap("Record");
  await author.until("cursor", 5);
  await device.kill();

  await device.launch();
  await author.tap(/Recording recovered/);
  await expect(author.text(/\d s was recovered/)).toBeVisible();
  const end = await author.seconds("cursor");
  expect(end).toBeGreaterThanOrEqual(5);
  await author.tap("Undo");
  await expect.poll(() => author.seconds("cursor")).toBeCloseTo(2, 0);
  await author.tap("Redo");
  expectPieces(await author.piecesOf(await author.send()), [
    [0, 2],
    [0, end - 2, "second"],
    [end, first],
  ]);
});

test("the waveform scrubs and zooms, marks drag and swap, and holding rewind winds", async ({
  author,
}) => {
  const { page } = author;
  await author.beginDictation();
  const spoken = await author.speak(7);
  const waveform = page.getByTestId("waveform");
  await author.drag(waveform, 100);
  await expect.poll(() => author.seconds("cursor")).toBeCloseTo(spoken - 3, 0);
  await author.tap("More", "Zoom in");
  await author.drag(waveform, -100);
  await expect.poll(() => author.seconds("cursor")).toBeCloseTo(spoken - 2, 0);

  await author.tap("Zoom out", "Jump to end");
  await author.button("Rewind 5 seconds").click({ delay: 1200 });
  expect(await author.seconds("cursor")).toBe(0);

  await author.tap("Forward 5 seconds", "Mark start");
  await expect(author.button("Cut to end")).toBeEnabled();
  await author.tap("Mark end");
  await author.drag(page.getByRole("slider", { name: "End of the cut" }), -100);
  await expect(page.getByRole("slider", { name: "Start of the cut" })).toHaveAttribute(
    "aria-valuetext",
    "0:02.0",
  );
  await author.tap("Hear join");
  await author.until("cursor", 5.5);
  await author.tap("Cut");
  expectPieces(await author.piecesOf(await author.send()), [
    [0, 2],
    [5, spoken],
  ]);
});

test("a deleted recording comes back after a restart, and a swiped draft takes its files along", async ({
  author,
}) => {
  const { page } = author;
  await author.beginDictation();
  const spoken = await author.speak(1.5);
  await page.getByRole("switch", { name: "Priority" }).click();
  await author.tap("More", "Delete recording");
  await author.confirm("Delete");
  await expect(page.getByTestId("duration")).toHaveText("0:00.0");
  await page.reload();
  await author.tap("Undo");
  await author.until("duration", spoken);
  await expect(page.getByRole("switch", { name: "Priority" })).toBeChecked();

  const dictationFolders = () =>
    page.evaluate(async () => {
      const accounts = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle("accounts");
      const [account] = await Array.fromAsync(accounts.values());
      return (await Array.fromAsync(account.keys())).filter((name) => name !== "index");
    });
  await author.tap("Back");
  await author.drag(author.button(/^Letter/), -150);
  await author.confirm("Cancel");
  expect(await dictationFolders()).toHaveLength(1);
  await author.button(/^Letter/).hover();
  await author.drag(author.button(/^Letter/), -150);
  await author.confirm("Delete");
  await expect(author.text("No drafts. Tap + to dictate.")).toBeVisible();
  expect(await dictationFolders()).toEqual([]);
});

test("push-to-talk records while held, in the default mode, and a quick tap leaves it off", async ({
  author,
}) => {
  const { page } = author;
  await author.tab("Settings");
  await page.getByRole("switch", { name: "Push-to-talk" }).click();
  await author.choose("Overwrite");
  await author.beginDictation();
  await expect(page.getByTestId("phase")).toHaveText("Overwrite mode");

  await author.button("Hold to talk").hover();
  await page.mouse.down();
  await author.until("cursor", 1);
  await page.mouse.move(100, 300);
  await author.until("cursor", 2);
  await page.mouse.up();
  await author.untilIdle();
  const held = await author.seconds("duration");

  await author.tap("Hold to talk");
  await page.waitForTimeout(1000);
  await author.untilIdle();
  expect((await author.seconds("duration")) - held).toBeLessThan(0.3);
});
