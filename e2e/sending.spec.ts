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
