import { PERIOD_SECONDS, SPOKEN_SECONDS, phrasesIn, phraseTape } from "./support/phrases";
import { expect, test } from "./support/test";

test.use({ setup: { sound: phraseTape(), browser: { viewport: { width: 320, height: 568 } } } });

/** Leaves the cursor at the start of a phrase that has whole neighbours, and returns that time. */
async function atMiddlePhrase(author) {
  await author.link();
  await author.beginDictation();
  await author.speak(5.5 * PERIOD_SECONDS);
  await author.tap("Jump to start", "Next pause", "Next pause");
  await author.until("cursor", PERIOD_SECONDS + 0.3);
  return author.seconds("cursor");
}

/** The correction lies from `from` to `to`. Exactly one phrase is gone, and its neighbours are whole. */
async function expectOnePhraseGone(author, from, to) {
  const heard = phrasesIn(await author.samplesOf(await author.send()));
  const before = heard.findLast((it) => it.from < from - 0.1);
  const after = heard.find((it) => it.from > to + 0.2);
  expect(after.phrase - before.phrase).toBe(2);
  expect(heard.map(({ phrase }) => phrase)).not.toContain(before.phrase + 1);
  for (const { seconds } of [before, after]) expect(seconds).toBeGreaterThan(SPOKEN_SECONDS - 0.07);
  return heard.slice(heard.indexOf(before) + 1, heard.indexOf(after));
}

for (const [name, seconds, phrases] of [
  ["shorter", 1.1, 1],
  ["longer", 5, 3],
]) {
  test(`a middle phrase said again, ${name}, leaves none of it and all of its neighbours`, async ({
    author,
  }) => {
    const from = await atMiddlePhrase(author);
    await author.tap("Say again");
    await expect(author.page.getByTestId("phase")).toHaveText("Replacing");
    await author.until("cursor", from + seconds);
    await author.tap("Pause");
    await expect(author.page.getByRole("status")).toHaveText(/^Replaced 1\.[78] s with/);
    const said = await expectOnePhraseGone(author, from, await author.seconds("cursor"));
    expect(said.length).toBeGreaterThanOrEqual(phrases);
  });
}

test("a cut phrase does too, and no state moves a key or squeezes the waveform", async ({
  author,
}) => {
  const { page } = author;
  const from = await atMiddlePhrase(author);
  const layout = () =>
    Promise.all(
      [
        page.getByTestId("waveform"),
        ...["Record", "Play", "Undo", "Jump to end"].map((it) => author.button(it)),
      ].map((it) => it.boundingBox()),
    );
  const atRest = await layout();
  expect(atRest[0].height).toBeGreaterThanOrEqual(160);
  await expect(page.getByTestId("keys").getByRole("button")).toHaveCount(10);
  for (const [key, appears] of [
    ["Mark start", "Hear join"],
    ["Mark end", "Cut"],
    ["Cut", "Dismiss"],
    ["Dismiss", "Clear marks"],
    ["Clear marks", "Cut phrase"],
    ["More", "Delete recording"],
    ["Cut phrase", "Undo"],
    ["Undo", "Redo"],
  ]) {
    await author.tap(key);
    await author.button(appears).waitFor();
    expect(await layout(), `after ${key}`).toEqual(atRest);
  }
  await author.tap("Redo");
  await expect(page.getByRole("status")).toHaveText(/^Cut 1\.[78] s again$/);
  expect(await expectOnePhraseGone(author, from, from)).toEqual([]);
});

test("large text cuts no caption short", async ({ author }) => {
  await author.link();
  await author.tab("Settings");
  await author.page.getByRole("switch", { name: "Push-to-talk" }).click();
  await author.beginDictation();
  await author.tap("More");
  const controls = ["button", "radio", "switch"].map((role) => author.page.getByRole(role));
  const captions = controls.reduce((all, some) => all.or(some)).getByText(/\w/);
  const cut = await captions.evaluateAll((all) => {
    // As far as a phone enlarges them.
    for (const it of all)
      it.style.fontSize = `${1.3 * parseFloat(getComputedStyle(it).fontSize)}px`;
    return all.map((it) =>
      it.scrollWidth > it.clientWidth || it.scrollHeight > it.clientHeight + 2
        ? it.textContent
        : "",
    );
  });
  expect([cut.length > 20, cut.filter(Boolean)]).toEqual([true, []]);
});

test("a double tap on a template acts on no key of the Recorder, and the unused draft goes", async ({
  author,
}) => {
  const { page } = author;
  const priority = page.getByRole("switch", { name: "Priority" });
  await author.link();
  await author.beginDictation();
  const { x, y, width, height } = await priority.boundingBox();
  await author.tap("Back", "New dictation");
  await author.button(/^Letter.*Vocabulary/).waitFor();
  await page.mouse.click(x + width / 2, y + height - 4);
  await page.waitForTimeout(150);
  await page.mouse.click(x + width / 2, y + height - 4);
  await expect(priority).not.toBeChecked();
  await author.tap("Back");
  await expect(author.text("No drafts. Tap + to dictate.")).toBeVisible();
});
