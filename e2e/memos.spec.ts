import { readFile } from "node:fs/promises";
import { expect, test } from "./support/test";

test("a memo comes back as text to correct, copy and share", async ({ author, office }) => {
  const { page } = author;
  await author.link();
  await author.tab("Memos");
  await author.speak(1.5);
  await author.tap("Send memo");
  const [{ serverId, metadata }] = await author.untilStored(1);
  expect(metadata).toMatchObject({ kind: "memo", recognize: true, recipientId: null });
  await expect(page.getByTestId("duration")).toHaveText("0:00.0");

  await office.setState(serverId, "done", "call the curt");
  await author.tap("Refresh", /^Memo.*Done/);
  await expect(author.field("Recognized text")).toHaveValue("call the curt");
  await author.field("Recognized text").fill("Call the court.");
  await author.tap("Back");

  await office.setState(serverId, "done", "call the cart");
  await author.tap("Refresh");
  await page.reload();
  await author.tap(/^Memo.*Done/, "Copy");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Call the court.");
  const [download] = await Promise.all([page.waitForEvent("download"), author.tap("Share")]);
  expect(await readFile(await download.path(), "utf8")).toBe("Call the court.");
});

test.describe(() => {
  test.use({ setup: { office: { version: "8.6.100" } } });
  test("check 9: old server", async ({ author, office }) => {
    await author.link();
    await author.tab("Memos");
    await expect(author.text("Needs a newer office server")).toBeVisible();
    await expect(author.button("Record")).toBeDisabled();

    await office.restart({ version: "8.10.0" });
    await author.tab("Settings");
    await author.tap("Sync now");
    await expect(author.text("8.10.0")).toBeVisible();
    await author.tab("Memos");
    await expect(author.button("Record")).toBeEnabled();
  });
});
