import { rm } from "node:fs/promises";
import { expect, expectPieces, test } from "./support/test";

test.beforeEach(({ author }) => author.link());

test("check 6: send is blocked without a recipient", async ({ author, office }) => {
  await author.beginDictation("Note");
  await author.speak(1.5);
  await author.tap("Send");
  await expect(author.text("Recipient required")).toBeVisible();
  await expect(author.button("Send now")).toBeDisabled();
  expect(await office.stored()).toEqual([]);

  await author.tap("Details");
  await author.field("Recipient").selectOption("typing-pool");
  await author.tap("Back", "Send now");
  expect((await author.untilStored(1))[0].metadata.recipientId).toBe("typing-pool");
});

test("check 7: offline queue", async ({ author, office, device }) => {
  await device.context.setOffline(true);
  await author.beginDictation();
  const spoken = await author.speak(2);
  await author.tap("Send", "Send now");
  await expect(author.button(/^Letter/)).toContainText("Waiting for network");
  await author.tab("Settings");
  await author.tap("Sync now");
  await expect(author.text(/^1 dictation still to send. You are offline/)).toBeVisible();
  await author.tab("Sent");
  await expect(author.page.getByRole("tab", { name: "1 Sent" })).toBeVisible();
  expect(await office.stored()).toEqual([]);

  await device.context.setOffline(false);
  await expect(author.button(/^Letter/)).toContainText("Sent");
  expectPieces(await author.piecesOf((await office.stored())[0]), [[0, spoken]]);
});

test("check 8: status update", async ({ author, office }) => {
  await author.beginDictation();
  await author.speak(1.5);
  const { serverId } = await author.send();
  await office.setState(serverId, "done", "Dear Ms <b>Abara</b>,");
  await author.tap("Refresh", /^Letter.*Done/);
  await expect(author.text("Dear Ms <b>Abara</b>,")).toBeVisible();
  await author.tap("Play");
  await expect(author.text(/^0:0[12] \//)).toBeVisible();

  await author.tap("Remove from this device");
  await author.confirm("Remove");
  await expect(author.text("Nothing sent yet.")).toBeVisible();
});

test("a dictation that the office refuses shows why, and can be corrected and sent again", async ({
  author,
  device,
}) => {
  const json = { error: "closed", message: "The typing pool is closed." };
  await device.context.route("**/dictations", (route) => route.fulfill({ status: 422, json }), {
    times: 1,
  });
  await author.beginDictation();
  const first = await author.speak(2);
  await author.tap("Send", "Send now", /Failed.*The typing pool is closed/, "Back to Drafts");
  await author.button("New dictation").waitFor();
  await author.tap(/^Letter/);
  const second = await author.speak(1);
  expectPieces(await author.piecesOf(await author.send()), [
    [0, first],
    [0, second],
  ]);
});

test("one that the office may hold is copied to Drafts, and one that it dropped is sent again", async ({
  author,
  office,
  device,
}) => {
  const { context } = device;
  await context.route("**/dictations", (route) => route.abort());
  await author.beginDictation();
  const spoken = await author.speak(2);
  await author.tap("Send", "Send now");
  await expect(author.button(/^Letter/)).toContainText("The connection broke");

  await context.route("**/dictations", async (route) => {
    await context.route("**/pair", async (pairing) => {
      const headers = { authorization: pairing.request().headers().authorization };
      const json = await (
        await office.fetch(`${office.url}/pair`, { method: "POST", headers })
      ).json();
      json.profile.recipients = json.profile.recipients.filter(({ id }) => id !== "nora-quinn");
      await pairing.fulfill({ json });
    });
    await route.fulfill({
      status: 422,
      json: { error: "unknown_recipient", message: "She has left." },
    });
  });
  await author.tap("Refresh", "Retry all", /Nora Quinn.*Failed.*She has left/, "Copy to Drafts");
  await context.unroute("**/dictations");
  await author.button("New dictation").waitFor();
  await author.tab("Sent");
  await author.tap(/You have made a copy/, "Remove");
  await author.confirm("Remove");

  await author.tab("Drafts");
  await author.tap(/^Letter/, "Send");
  await expect(author.text(/no longer on your office's list/)).toBeVisible();
  await author.tap("Details");
  await author.field("Recipient").selectOption("typing-pool");
  await author.tap("Back", "Send now");
  await expect(author.button(/^Letter/)).toContainText("Sent");
  await rm((await author.untilStored(1))[0].folder, { recursive: true });
  await author.tap("Refresh", /Not at the office/, "Send again");
  expectPieces(await author.piecesOf((await author.untilStored(1))[0]), [[0, spoken]]);
});

test("a Wi-Fi login page in place of the receipt is tried again", async ({ author, device }) => {
  await device.context.route(
    "**/dictations",
    (route) => route.fulfill({ contentType: "text/html", body: "<h1>Guest Wi-Fi</h1>" }),
    { times: 1 },
  );
  await author.beginDictation();
  await author.speak(1.5);
  await author.tap("Send", "Send now");
  await expect(author.button(/^Letter/)).toContainText("Next try at");
  await expect(author.button(/^Letter/)).toContainText("Sent");
  await author.untilStored(1);
});

test("a dictation stays sent when the browser is killed right afterwards", async ({
  author,
  device,
}) => {
  await author.beginDictation();
  // Long enough for a store that saves late to hold the draft, and nothing after it.
  await author.speak(6);
  await author.send();
  await expect(author.button(/^Letter/)).toContainText("Sent");
  await device.kill();

  await device.launch();
  await expect(author.text("No drafts. Tap + to dictate.")).toBeVisible();
  await author.tab("Sent");
  await expect(author.button(/^Letter/)).toContainText("Sent");
  await expect(author.page.getByRole("alert")).toBeHidden();
});
