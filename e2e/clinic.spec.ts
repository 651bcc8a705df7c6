import { labelVideo } from "./support/labels";
import { cameraPhoto, choosePhotos } from "./support/photos";
import { expect, test } from "./support/test";

const LABEL = { Code39: "2027/A14", UPCE: "01234565", UPCA: "036000291452" };
test.use({ setup: { video: await labelVideo(LABEL) } });

test("a label is scanned in mid-take, and each further patient costs three taps and starts clean", async ({
  author,
}) => {
  const { page } = author;
  await author.link("doctor");
  await author.beginDictation();
  await page.getByRole("switch", { name: "Priority" }).click();
  await author.tap("Details");
  for (const label of ["Title", "Work instruction", "Patient"])
    await author.field(label).fill("Okonkwo");
  await choosePhotos(author, [await cameraPhoto(page, 80, 60)]);
  await author.tap("Back", "Record");
  await author.until("duration", 1.2);

  await author.tap("Scan barcode");
  for (const code of Object.values(LABEL)) await expect(author.text(code)).toBeVisible();
  await expect(author.button(/Use this code$/)).toHaveCount(3);
  await author.tap(/^2027\/A14/);
  await author.untilIdle();
  await author.tap("Send", "Send and next");

  for (let patient = 0; patient < 2; patient++) {
    await author.tap("Record");
    await author.until("duration", 1.2);
    await author.tap("Send", "Send and next");
  }
  const [first, ...others] = (await author.untilStored(3)).map((it) => it.metadata);
  expect(first).toMatchObject({ title: "Okonkwo", barcode: "2027/A14", priority: true });
  for (const next of others) {
    expect(next).toMatchObject({
      templateId: "letter",
      title: expect.stringMatching(/^Letter \d/),
      barcode: null,
      fields: [{ label: "Patient", value: "" }],
      instruction: "",
      attachments: [],
      priority: false,
    });
  }

  await expect(page.getByTestId("cursor")).toHaveCount(1);
  await author.tap("Details");
  await author.field("Patient").fill("Lindqvist");
  await author.tap("Back");
  await author.button("Record").waitFor();
  await page.goBack();
  await expect(author.button(/^Letter Patient: Lindqvist.* \d\d:\d\d$/)).toBeVisible();
  await author.tab("Sent");
  await expect(author.button(/^Okonkwo 2027\/A14.* \d\d:\d\d$/)).toBeVisible();
});
