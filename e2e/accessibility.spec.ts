import { AxeBuilder } from "@axe-core/playwright";
import { LANDMARKS } from "../dev/town/landmarks";
import { expect, test } from "./fixtures";
import * as tours from "./tours";

/** A switch's target is its whole row. */
function badControls(controls) {
  return controls
    .filter((control) => {
      const target = control.matches("[role=switch]")
        ? control.parentElement.parentElement
        : control;
      return !control.ariaLabel || target.offsetWidth < 44 || target.offsetHeight < 44;
    })
    .map((control) => control.outerHTML.slice(0, 120));
}

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });

for (const [name, tour] of Object.entries(tours)) {
  test(`all ${name} pass axe, with a label and a 44-point target on every control`, async ({
    phone,
    page,
  }) => {
    test.slow();
    for await (const stop of tour(phone, LANDMARKS.centralLibrary.name)) {
      await page.waitForTimeout(400);
      // axe can't see the drawn frames behind text. The worlds' own tests measure that contrast.
      const { violations } = await new AxeBuilder({ page })
        .disableRules("color-contrast")
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === "serious" || impact === "critical")
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft(serious, stop).toEqual([]);

      const controls = phone.screen
        .locator("[role=button], [role=radio], input")
        .filter({ visible: true });
      expect.soft(await controls.count(), stop).toBeGreaterThan(0);
      expect.soft(await controls.evaluateAll(badControls), stop).toEqual([]);
    }
  });
}
