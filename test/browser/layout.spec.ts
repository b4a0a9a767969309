import sample from '../../dev/sample/wholesaler.json';
import { buildExtremeBackup } from '../support/extreme-backup';
import { expect, test } from './support/fixtures';
import {
  enlargeText,
  listAccessibilityViolations,
  listHorizontalOverflows,
} from './support/page-checks';
import {
  visitFirstRunScreens,
  visitImprovementScreens,
  visitProblemScreens,
  visitSettingsScreens,
} from './support/screen-visits';

const CONFIGURATIONS = [
  {
    name: 'no WCAG violation at 390 wide',
    width: 390,
    height: 844,
    backup: sample,
    listFaults: listAccessibilityViolations,
  },
  {
    name: 'no overflow at 320 wide with extreme values',
    width: 320,
    height: 568,
    backup: buildExtremeBackup(),
    listFaults: listHorizontalOverflows,
  },
  {
    name: 'no overflow with large text',
    width: 390,
    height: 844,
    backup: sample,
    textScale: 1.6,
    listFaults: listHorizontalOverflows,
  },
  {
    name: 'no overflow at 820 wide',
    width: 820,
    height: 1180,
    backup: sample,
    listFaults: listHorizontalOverflows,
  },
];

for (const { name, width, height, backup, textScale, listFaults } of CONFIGURATIONS) {
  test.describe(name, () => {
    test.use({ viewport: { width, height }, contextOptions: { reducedMotion: 'reduce' } });

    for (const visitScreens of [
      visitFirstRunScreens,
      visitProblemScreens,
      visitImprovementScreens,
      visitSettingsScreens,
    ]) {
      test(visitScreens.name, async ({ app, page }) => {
        if (visitScreens !== visitFirstRunScreens) await app.restoreBackup(backup);

        await visitScreens(app, async (screenName, readyText) => {
          await expect(app.getText(readyText)).toBeVisible();
          if (textScale) await enlargeText(page, textScale);
          expect.soft(await listFaults(page), screenName).toEqual([]);
        });
      });
    }
  });
}
