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

  await office.setState(serverId, "done");
  await author.tap("Refresh");
  await expect(author.button(/^Memo.*Done.*recognized no text/)).toBeVisible();
  await office.setState(serverId, "done", "call the curt");
  await author.tap("Refresh", /^call the curt.*Done.* \d\d:\d\d/);
  const field = author.field("Text");
  await expect(field).toHaveValue("call the curt");
  const long = "call the curt about the hearing\n".repeat(30);
  await office.setState(serverId, "done", long);
  await expect(field).toHaveValue(long, { timeout: 15_000 });
  expect(await field.evaluate((it) => it.scrollHeight - it.clientHeight)).toBe(0);
  await field.fill("Call the court.");
  await author.tap("Back");

  await office.setState(serverId, "done", "call the cart");
  await author.button(/^Call the court.*Done/).waitFor();
  await page.reload();
  await author.tap(/^Call the court.*Done/, "Copy");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Call the court.");
  const [download] = await Promise.all([page.waitForEvent("download"), author.tap("Share")]);
  expect(await readFile(await download.path(), "utf8")).toBe("Call the court.");

  await expect(author.text("call the cart")).toBeVisible();
  await author.tap("Use the office's text");
  await author.confirm("Discard changes");
  await expect(field).toHaveValue("call the cart");
  await author.tap("Back");
  await expect(author.button(/^call the cart/)).toBeVisible();
});

test.describe(() => {
  test.use({ setup: { office: { version: "8.6.100" } } });
  test("check 9: old server, where an unsent memo can still be heard", async ({
    author,
    office,
  }) => {
    await author.link();
    await author.tab("Memos");
    await expect(author.text("Needs a newer office server")).toBeVisible();
    await expect(author.button("Record")).toBeDisabled();

    async function changeTo(version) {
      await office.restart({ version });
      await author.tab("Settings");
      await author.tap("Sync now");
      await expect(author.text(version)).toBeVisible();
      await author.tab("Memos");
    }
    await changeTo("8.10.0");
    await author.speak(1.5);

    await changeTo("8.6.100");
    await author.tap(/^Memo.*Not sent yet/, "Play", "Send");
    await expect(author.text("Needs a newer office server")).toBeVisible();
    await expect(author.button("Send now")).toBeDisabled();
  });
});
