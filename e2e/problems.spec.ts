import { expect, test } from "./support/test";

test.use({ setup: { browser: { viewport: { width: 320, height: 568 } } } });

test("a problem covers no control, and goes with its cause or its account", async ({
  author,
  device,
}) => {
  const { page, context } = device;
  const banner = page.getByTestId("problem");
  const covered = () =>
    banner.evaluate((note) => {
      const { top, bottom } = note.getBoundingClientRect();
      return [...document.querySelectorAll("[role=button]:not([aria-hidden=true] *)")]
        .filter((it) => !note.contains(it) && it.checkVisibility())
        .filter(
          (it) =>
            it.getBoundingClientRect().top < bottom && it.getBoundingClientRect().bottom > top,
        )
        .map((it) => it.ariaLabel);
    });
  await author.link();

  await author.tab("Memos");
  await author.speak(0.3);
  const keys = await page.getByTestId("keys").boundingBox();
  await author.tap("Send memo");
  await expect(banner).toContainText("Record more than 1 second");
  expect([await covered(), await page.getByTestId("keys").boundingBox()]).toEqual([[], keys]);
  await author.speak(1.2);
  await expect(banner).toBeHidden();

  await context.setOffline(true);
  await author.tap("Refresh");
  const message = author.text(await banner.locator("[dir=auto]:not([aria-hidden])").innerText());
  await author.tab("Drafts");
  await expect.poll(covered).toEqual([]);
  await author.beginDictation();
  await expect(message).toBeVisible();
  const places = () =>
    Promise.all(
      ["Back", "Details", "Jump to end", "Record"].map((it) => author.button(it).boundingBox()),
    );
  const withMessage = await places();
  await context.setOffline(false);
  await expect(message).toBeHidden();
  expect(await places()).toEqual(withMessage);

  await author.tap("Back");
  await context.setOffline(true);
  await author.tab("Sent");
  await author.tap("Refresh");
  await author.tab("Settings");
  await expect(message).toBeVisible();
  await author.tap("Sign out");
  await author.confirm("Sign out");
  await author.button("Sign in").waitFor();
  await expect(banner).toBeHidden();
});
