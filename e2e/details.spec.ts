import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { cameraPhoto, choosePhotos } from "./support/photos";
import { expect, test } from "./support/test";

test.use({ setup: { code: "004711" } });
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

  await author.tap("Delete photo 10");
  await author.confirm("Delete");
  await expect(author.button("Choose photos")).toBeEnabled();
});

test("all the details reach the desk whole, and markup stays text", async ({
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
  await author.tap("Scan barcode", "Use this code");
  await choosePhotos(author, [
    await cameraPhoto(page, 3000, 1500),
    ...Array(9).fill(await cameraPhoto(page, 80, 60)),
  ]);

  // Sent at once, while the photos are still being resized.
  await author.tap("Back");
  await expect(author.text("004711")).toBeVisible();
  const { metadata, folder } = await author.send();
  expect(metadata).toMatchObject({
    priority: true,
    barcode: "004711",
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
  await desk.locator("audio").evaluate((audio) => audio.play());
  await expect
    .poll(() => desk.locator("audio").evaluate((audio) => audio.currentTime))
    .toBeGreaterThan(1);
});

test("a file that is no image, and text past its limit, are refused with the reason", async ({
  author,
}) => {
  await author.speak(1.5);
  await author.tap("Details");
  for (const mimeType of ["image/jpeg", "text/plain"]) {
    await choosePhotos(author, [{ name: "notes", mimeType, buffer: Buffer.from("not a picture") }]);
    await expect(author.text(/not an image/)).toBeVisible();
    await author.tap("Dismiss");
  }
  await author.field("Barcode").pressSequentially("7".repeat(65));
  await expect(author.text("A barcode has at most 64 characters.")).toBeVisible();
  await author.tap("Back", "Send");
  await expect(author.text("7".repeat(65))).toBeVisible();
  await expect(author.button("Send now")).toBeDisabled();
});

test.describe(() => {
  test.use({ setup: { browser: { permissions: ["microphone"] } } });
  test("without the camera, a barcode is typed", async ({ author }) => {
    await author.tap("Details", "Scan barcode", "Type it instead");
    await author.field("Barcode").fill(" 004711 ");
    await author.tap("Back", "Back");
    await expect(author.button(/^Letter/).getByText("004711")).toHaveJSProperty(
      "textContent",
      "004711",
    );
  });
});
