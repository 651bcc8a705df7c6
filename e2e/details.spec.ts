import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { cameraPhoto, choosePhotos, seeThroughPng } from "./support/photos";
import { expect, test } from "./support/test";

const CODE = "004711\nWard 7";
test.use({ setup: { code: CODE } });
test.beforeEach(async ({ author }) => {
  await author.link();
  await author.beginDictation();
});

test("check 10: photo limit", async ({ author }) => {
  await author.tap("Details");
  await choosePhotos(author, Array(11).fill(await cameraPhoto(author.page, 80, 60)));
  await expect(author.text(/1 photo could not be added/)).toBeVisible();
  await expect(author.text(/^Limit reached/)).toBeVisible();
  await expect(author.button("Choose photos")).toBeDisabled();
  await expect(author.button("Take photo")).toBeDisabled();

  await author.tap("Photo 10", "Delete");
  await author.confirm("Delete");
  await expect(author.button("Choose photos")).toBeEnabled();
});

test("all the details reach the desk as text, where saving loses neither typing nor the audio's place", async ({
  author,
  office,
  device,
}) => {
  const { page } = author;
  const typed = {
    Title: 'Müller <b>v</b> "Ng" 🙂',
    "Work instruction": "<script>alert(1)</script>\nTwo copies & a cover note",
    Client: "<img src=x onerror=alert(2)>",
    "File number": "2027/014",
  };
  await author.speak(1.5);
  await page.getByRole("switch", { name: "Priority" }).click();
  await author.tap("Details");
  for (const [label, text] of Object.entries(typed)) await author.field(label).fill(text);
  await author.field("Vocabulary").selectOption("Medical law");
  await author.tap("Scan barcode", "Scan again", /Use this code$/);
  await expect(author.field("Barcode")).toHaveValue(CODE);
  await choosePhotos(author, [
    await cameraPhoto(page, 3000, 1500),
    ...Array(9).fill(await cameraPhoto(page, 80, 60)),
  ]);

  // Sent at once, while the photos are still being resized.
  await author.tap("Back");
  await expect(author.text("004711 ↵ Ward 7")).toBeVisible();
  const { metadata, folder } = await author.send();
  expect(metadata).toMatchObject({
    priority: true,
    barcode: CODE,
    vocabulary: "medical_law",
    instruction: typed["Work instruction"],
  });
  expect(metadata.attachments).toHaveLength(10);
  for (const { id } of metadata.attachments) {
    expect(await readFile(join(folder, `${id}.jpg`), "latin1")).not.toMatch(/Exif|Ward 7/);
  }

  const desk = await device.context.newPage();
  await desk.goto(`${office.url}/desk`);
  await author.fillSignIn(desk, "secretary");
  await desk.getByRole("link", { name: typed.Title }).click();
  for (const text of [...Object.values(typed), "004711", "Medical law", "Priority"]) {
    await expect(desk.locator("body")).toContainText(text);
  }
  await desk.locator("img").last().scrollIntoViewIfNeeded();
  await expect
    .poll(() =>
      desk
        .locator("img")
        .evaluateAll((images) => images.map((it) => [it.naturalWidth, it.naturalHeight])),
    )
    .toEqual([[1024, 2048], ...Array.from({ length: 9 }, () => [60, 80])]);
  const position = () => desk.locator("audio").evaluate((audio) => audio.currentTime);
  await desk.locator("audio").evaluate((audio) => audio.play());
  await expect.poll(position).toBeGreaterThan(1);

  for (const text of ["Dear", "Dear Sirs,"]) {
    await desk.getByLabel("Text").fill(text);
    await desk.getByRole("button", { name: "Set in progress" }).click();
    await expect(desk.getByLabel("Text")).toHaveText(text);
  }
  expect(await position()).toBeGreaterThan(1);
  await device.context.clearCookies();
  await desk.getByLabel("Text").fill("Dear Sirs,\nthank you.");
  await desk.getByRole("button", { name: "Set done" }).click();
  await author.fillSignIn(desk, "secretary");
  await expect(desk.getByLabel("Text")).toHaveValue("Dear Sirs,\nthank you.");
  expect((await office.stored())[0].metadata.state).toBe("done");
});

test("a transparent ground turns white, a file that is no image is named, and text past its limit is refused", async ({
  author,
}) => {
  await author.speak(1.5);
  await author.tap("Details");
  const unreadable = {
    name: "scan.heic",
    mimeType: "application/octet-stream",
    buffer: Buffer.from("not a picture"),
  };
  await choosePhotos(author, [unreadable, await cameraPhoto(author.page, 80, 60)]);
  await expect(author.text(/“scan.heic”: not an image/)).toBeVisible();
  await choosePhotos(author, [await seeThroughPng(author.page)]);
  await expect(author.text(/not an image/)).toBeHidden();
  await author.tap("Photo 2");
  const greys = await author
    .field("Photo 2 of 2")
    .locator("img")
    .evaluate(async (image) => {
      const context = new OffscreenCanvas(64, 64).getContext("2d");
      await image.decode();
      context.drawImage(image, 0, 0);
      return [8, 56].map((x) => context.getImageData(x, 32, 1, 1).data[0]);
    });
  expect(greys).toEqual([0, 255]);
  await author.tap("Back");

  await author.field("Barcode").pressSequentially("7".repeat(65));
  await expect(author.text("A barcode has at most 64 characters.")).toBeVisible();
  await author.tap("Back", "Send");
  await expect(author.text("7".repeat(65))).toBeVisible();
  await expect(author.button("Send now")).toBeDisabled();
});

test.describe(() => {
  test.use({ setup: { browser: { permissions: ["microphone"] } } });
  test("without the camera, the browser's setting is explained and a barcode is typed", async ({
    author,
  }) => {
    await author.tap("Scan barcode", "Open settings");
    await expect(author.page.getByRole("dialog")).toContainText("icon beside the page's address");
    await author.confirm("OK");
    await author.tap("Type it instead");
    await author.field("Barcode").fill(" 004711 ");
    await author.tap("Back");
    await author.button("Record").waitFor();
    await author.tap("Back");
    await expect(author.button(/^Letter/).getByText("004711")).toHaveJSProperty(
      "textContent",
      "004711",
    );
  });
});
