import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "./support/test";
import { tour } from "./support/tour";

for (const [colorScheme, width, height] of [
  ["light", 320, 568],
  ["dark", 390, 844],
]) {
  test.describe(() => {
    test.use({ setup: { code: "004711", browser: { colorScheme, viewport: { width, height } } } });

    test(`every screen is accessible, ${colorScheme} at ${width}×${height}`, async ({
      author,
    }, info) => {
      const { page } = author;
      const findings = [];
      await tour(author, async (screen) => {
        await page.screenshot({ path: info.outputPath(`${screen}.png`), animations: "disabled" });
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        for (const { id, nodes } of violations.filter(({ impact }) =>
          ["serious", "critical"].includes(impact),
        )) {
          findings.push(`${screen}: ${id} in ${nodes[0].html.slice(0, 200)}`);
        }
        const targets = await page
          .getByRole("button")
          .or(page.getByRole("radio"))
          .evaluateAll((all) =>
            all.map((it) => ({ name: it.ariaLabel, ...it.getBoundingClientRect().toJSON() })),
          );
        for (const target of targets) {
          if (Math.min(target.width, target.height) < 44)
            findings.push(`${screen}: ${target.name} is too small`);
          const isOutside =
            target.right > width || (screen.startsWith("recorder") && target.bottom > height);
          if (isOutside) findings.push(`${screen}: ${target.name} is off the screen`);
        }
      });
      expect(findings).toEqual([]);
    });
  });
}
