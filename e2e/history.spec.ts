import { sentHistory } from "../bench/historyFixture";
import { seedRecords } from "../bench/seededBrowser";
import { draft } from "../packages/app/testing/memoryPhone";
import { expect, test } from "./support/test";

test("old dictations load by scrolling and by address, and a newer app's are shown as such", async ({
  author,
}) => {
  const { page, device } = author;
  await author.link();
  const history = sentHistory(70).map((it, age) => ({
    ...it,
    audio: null,
    title: `Letter ${age}.`,
  }));
  const ofNewerApp = draft();
  await seedRecords(
    page,
    [ofNewerApp, ...history],
    [[`${ofNewerApp.id}/record/2.json`, '{"version":2}']],
  );
  await expect(page.getByText("Needs a newer app")).toBeVisible();

  await page.goto(`${device.office.url}/dictation/${history[65].id}`);
  await expect(page.getByText("Thank you for your letter")).toBeVisible();

  await page.goto(`${device.office.url}/sent`);
  await page.getByText("Letter 1.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText("Letter 69.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  expect(await page.getByTestId("sent-row").count()).toBeLessThan(50);
  await expect(author.button("Show older")).toBeHidden();
});
