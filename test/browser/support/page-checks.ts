import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.map(({ id, nodes }) => `${id} in ${nodes.length} nodes: ${nodes[0].html}`);
}

/** Lists the text of visible elements that extend beyond the width of their parent or the page. */
export function listHorizontalOverflows(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"], input, button')]
      // The filter chips scroll horizontally by design.
      .filter((element) => element.checkVisibility() && !element.closest('[aria-label="Filter"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const parentBounds = element.parentElement.getBoundingClientRect();
        return (
          left < Math.max(parentBounds.left, 0) - 1 ||
          right > Math.min(parentBounds.right, innerWidth) + 1
        );
      })
      .map((element) => element.textContent.slice(0, 40)),
  );
}

/** Approximates the system's large-text setting, which a browser does not apply to pixel sizes. */
export async function enlargeText(page: Page, scale: number) {
  await page.evaluate((factor) => {
    window.scaledRules ??= new WeakSet();
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const rule of rules.filter(
      (candidate) => candidate.style && !window.scaledRules.has(candidate),
    )) {
      window.scaledRules.add(rule);
      for (const property of ['fontSize', 'lineHeight']) {
        if (rule.style[property].endsWith('px'))
          rule.style[property] = `calc(${rule.style[property]} * ${factor})`;
      }
    }
  }, scale);
}
