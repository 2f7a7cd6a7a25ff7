import { PALETTES } from "../../constants/palette.js";
import { CATALOGUE } from "../catalogue/catalogue.js";
import { findLayoutProblems } from "../catalogue/findLayoutProblems.js";
import { installFontScale, setFontScale } from "../catalogue/fontScale.js";
import { openGroup } from "../catalogue/openGroup.js";
import { startSampleSchool } from "../catalogue/startSampleSchool.js";
import { expectAccessible } from "./support/actions.js";
import { expect, test } from "./support/test.js";

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const paperChannels = Buffer.from(PALETTES[colorScheme].paper.slice(1), "hex").join(", ");
  await expect(
    page.locator(`main [style*="background-color: rgb(${paperChannels})"]`).first(),
  ).toBeAttached();
}

/** Polls, because a toast that slides in or a late font moves text. */
async function expectLayoutToFit(page, fontScale) {
  async function listProblems() {
    await setFontScale(page, fontScale);
    return page.evaluate(findLayoutProblems);
  }
  await expect.poll(listProblems, { message: `layout at fontScale=${fontScale}` }).toEqual([]);
}

let school;

test.use({ viewport: { width: 320, height: 640 } });
test.describe.configure({ timeout: 240000 });

test.beforeAll(async () => {
  school = await startSampleSchool();
});

test.afterAll(() => school?.server.close());

for (const [groupName, group] of Object.entries(CATALOGUE)) {
  test(`each ${groupName} view has a title, fits 320 px at both text sizes and passes axe in both themes`, async ({
    page,
  }) => {
    await installFontScale(page);
    const showView = await openGroup(page, school, group);
    for (const view of group.views) {
      await test.step(view.name, async () => {
        await showView(view);
        await expect(page).toHaveTitle(/. · Chalkpost$/);
        for (const fontScale of [2, 1]) await expectLayoutToFit(page, fontScale);
        await setColorScheme(page, "light");
        await expectAccessible(page);
        // The themes differ only in colour.
        await setColorScheme(page, "dark");
        await expectAccessible(page, { runOnly: ["color-contrast"] });
      });
    }
  });
}
