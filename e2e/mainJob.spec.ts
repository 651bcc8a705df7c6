import { expect, expectPieces, test } from "./support/test";

for (const [quality, kbps] of [
  ["Standard", 32],
  ["High", 64],
]) {
  test(`a corrected dictation reaches the office piece by piece, at ${kbps} kbps`, async ({
    author,
  }) => {
    await author.link();
    await author.tab("Settings");
    await author.choose(quality);
    await author.beginDictation();
    const first = await author.speak(8);
    await author.goTo(6);
    const inserted = await author.speak(1.5);
    await author.choose("Overwrite");
    await author.goTo(3.5);
    const overwritten = await author.speak(1);
    await author.cut(1, 2.5);
    const duration = await author.seconds("duration");

    const stored = await author.send();
    expectPieces(await author.piecesOf(stored), [
      [0, 1],
      [2.5, 3.5],
      [0, overwritten, "third"],
      [3.5 + overwritten, 6],
      [0, inserted, "second"],
      [6, first],
    ]);
    const { audio, durationMs, title } = stored.metadata;
    expect(Math.abs(durationMs / 1000 - duration)).toBeLessThan(0.11);
    expect(Math.abs((audio.sizeBytes * 8) / durationMs / kbps - 1)).toBeLessThan(0.15);
    expect(title).toMatch(/^Letter \d{4}-\d\d-\d\d$/);

    await author.tap(/^Letter/, "Play");
    await expect(author.text(/^0:0[1-9] \//)).toBeVisible();
    expect(await author.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      /accessToken|refreshToken|code=/,
    );
  });
}
