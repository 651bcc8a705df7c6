import { phrasesIn, phraseTape, PERIOD_SECONDS } from "./support/phrases";
import { expect, expectPieces, test } from "./support/test";

test.beforeEach(async ({ author }) => {
  await author.link();
  await author.beginDictation();
});

test("a quota that fills up pauses and saves the take, and little room is enough to send", async ({
  author,
  device,
}) => {
  const { page } = author;
  const devtools = await device.context.newCDPSession(page);
  async function leaveRoom(bytes) {
    const { usage } = await page.evaluate(() => navigator.storage.estimate());
    const quota = { origin: device.office.url, quotaSize: usage + bytes };
    await devtools.send("Storage.overrideQuotaForOrigin", quota);
  }
  async function recordUntilLeft(bytes) {
    const from = await author.seconds("cursor");
    await leaveRoom(1e9);
    await author.tap("Record");
    await author.until("cursor", from + 1.5);
    await leaveRoom(bytes);
    await expect(author.text(/^Storage is nearly full/)).toBeVisible();
    await author.untilIdle();
    await page.reload();
    const length = (await author.seconds("duration")) - from;
    expect(length).toBeGreaterThan(1.4);
    await expect(author.text(/was recovered/)).toBeHidden();
    return length;
  }

  const first = await recordUntilLeft(0);
  const second = await recordUntilLeft(8e6);
  expectPieces(await author.piecesOf(await author.send()), [
    [0, first],
    [0, second, "second"],
  ]);
});

test("no call to the disk is lost to the garbage collector", async ({ author }) => {
  await author.page.workers()[0].evaluate(() => {
    const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
      queueMicrotask(gc);
      return createSyncAccessHandle.call(this);
    };
  });
  const [first, second] = [await author.speak(1), await author.speak(1)];
  expectPieces(await author.piecesOf(await author.send()), [
    [0, first],
    [0, second, "second"],
  ]);
});

test("an unplugged microphone pauses the take, and one left while it opens goes off", async ({
  author,
}) => {
  const { page } = author;
  await author.speak(1);
  await page.evaluate(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      [window.track] = stream.getTracks();
      await window.opening?.promise;
      return stream;
    };
  });
  await author.tap("Back", /^Letter/, "Record");
  await author.until("cursor", 2);
  await page.evaluate(() => window.track.dispatchEvent(new Event("ended")));
  await expect(author.text(/^Paused because the microphone was disconnected/)).toBeVisible();
  await author.untilIdle();
  expect(await author.seconds("duration")).toBeGreaterThanOrEqual(2);

  const state = () => page.evaluate(() => window.track.readyState);
  await page.evaluate(() => void (window.opening = Promise.withResolvers()));
  await author.tap("Record");
  await expect.poll(state).toBe("live");
  await author.tap("Back");
  await page.evaluate(() => window.opening.resolve());
  await expect.poll(state).toBe("ended");
});

test.describe(() => {
  test.use({ setup: { sound: phraseTape() } });
  test("double speed halves the time and keeps the pitch", async ({ author }) => {
    const { page } = author;
    await author.speak(7);
    await page.evaluate(() => {
      const { start } = AudioBufferSourceNode.prototype;
      window.played = [];
      AudioBufferSourceNode.prototype.start = function (when) {
        window.began ??= when;
        window.clock = this.context;
        window.played.length = Math.round((when - window.began) * this.context.sampleRate);
        window.played = window.played.concat([...this.buffer.getChannelData(0)]);
        start.call(this, when);
      };
    });
    await author.tap("Speed 1×", "Speed 1.5×", "Jump to start", "Play");
    await author.until("cursor", 3);
    await author.tap("Stop");
    await author.untilIdle();

    const listened = await page.evaluate(() => window.clock.currentTime - window.began);
    expect(await author.seconds("cursor")).toBeCloseTo(2 * listened, 0);
    const heard = phrasesIn(JSON.parse(await page.evaluate(() => JSON.stringify(window.played))));
    const [, second, third] = heard;
    // A raised pitch would put two phrases two steps apart.
    expect(third.phrase).toBe(second.phrase + 1);
    expect(third.from - second.from).toBeCloseTo(PERIOD_SECONDS / 2, 1);
  });
});
