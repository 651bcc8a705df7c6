import { expect, test } from "./support/test";

test("check 1: link via QR code", async ({ author, office, device }) => {
  await device.context.route("**/pair", (route) => route.abort(), { times: 1 });
  await author.tap("Continue");
  await author.signIn();
  await expect(author.text(/^Server unreachable/)).toBeVisible();

  await author.field("Server address").fill("");
  await author.tap("Scan QR code");
  await expect(author.text(new RegExp(`links to localhost:${office.port}`))).toBeVisible();
  await author.tap("Continue");
  await expect(author.text("No drafts. Tap + to dictate.")).toBeVisible();

  await device.context.route("**/pair", (route) => route.abort());
  await author.page.reload();
  await author.tap("New dictation");
  await expect(author.button(/^Letter/)).toContainText("Nora Quinn · Vocabulary: Law");
});

test("an address counts as people type it, and each failure is named", async ({
  author,
  office,
  device,
}) => {
  const tryAddress = async (typed) => {
    await author.field("Server address").fill(typed);
    await author.tap("Continue");
  };
  await tryAddress(`http://localhost:${office.port}`);
  await expect(author.text(/not encrypted/)).toBeVisible();

  await device.context.setOffline(true);
  await tryAddress(office.url);
  await expect(author.text(/^Server unreachable/)).toBeVisible();
  await device.context.setOffline(false);

  await device.context.route("**/openid-configuration", () => {}, { times: 1 });
  await author.tap("Continue");
  await expect(author.text("Connecting to your office…")).toBeVisible();
  await author.tap("Cancel");

  await tryAddress(`  LocalHost:${office.port}/desk/ `);
  await (await author.openSignIn()).close();
  await expect(author.text("Sign-in was cancelled.")).toBeVisible();
  await author.signIn("secretary");
  await expect(author.text(/^Profile not found/)).toBeVisible();

  await office.restart({ version: "7.9.0" });
  await author.tap("Continue");
  await author.signIn();
  await expect(author.text(/^Server too old/)).toBeVisible();
});

test("Unlink ends and revokes the sign-in, so the next person needs a password", async ({
  author,
}) => {
  await author.link();
  await author.tab("Settings");
  await author.tap("Unlink server");
  const revoked = author.page.waitForResponse("**/oidc/revoke");
  await author.confirm("Unlink");
  expect((await revoked).status()).toBe(200);
  await author.tap("Continue");
  await expect((await author.openSignIn()).getByLabel("Password")).toBeVisible();
});

test("one user's queued dictation waits for that user, unseen by the next", async ({
  author,
  office,
  device,
}) => {
  const switchTo = async (userName, message) => {
    await author.tab("Settings");
    await author.button("Sign out").scrollIntoViewIfNeeded();
    await author.tap("Sign out");
    await expect(author.text(message)).toBeVisible();
    await author.confirm("Sign out");
    await author.button("Sign in").waitFor();
    await device.context.setOffline(false);
    await author.signIn(userName);
  };
  await author.link("lawyer");
  await device.context.setOffline(true);
  await author.beginDictation();
  await author.speak(1.5);
  await author.tap("Send", "Send now");

  await switchTo("doctor", /1 unsent dictation/);
  await author.tab("Sent");
  await expect(author.text("Nothing sent yet.")).toBeVisible();
  expect(await office.stored()).toEqual([]);

  await switchTo("lawyer", /no unsent/);
  const [stored] = await author.untilStored(1);
  expect(stored.metadata.authorCode).toBe("HMA");
});

test("a refused sign-in waits for the take to end, and deletes no work", async ({
  author,
  device,
}) => {
  await author.link();
  await author.beginDictation();
  let refuse;
  const recording = new Promise((resolve) => (refuse = resolve));
  await device.context.route("**/pair", async (route) => {
    await recording;
    await route.fulfill({ status: 403, json: { error: "forbidden", message: "No." } });
  });
  await author.page.reload();
  await author.tap("Record");
  await author.until("cursor", 0.5);
  refuse();
  await author.until("cursor", 3);
  await author.tap("Pause");

  await expect(author.text(/no longer accepts this sign-in/)).toBeVisible();
  await device.context.unrouteAll();
  await author.signIn();
  await expect(author.button(/^Letter/)).toContainText(/0:0[34]/);
});

test("only one tab at a time has the dictations", async ({ author, office, device }) => {
  await author.link();
  const second = await device.context.newPage();
  await second.goto(office.url);
  await expect(second.getByText("Open in another tab")).toBeVisible();
  await author.page.close();
  await expect(second.getByText("No drafts. Tap + to dictate.")).toBeVisible();
});
