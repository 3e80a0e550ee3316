import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const wcag22AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const smallestPhone = { width: 320, height: 568 };
const shotSizes = [smallestPhone, { width: 390, height: 844 }, { width: 1280, height: 800 }];

/** Waits for a change of size or theme to be laid out, and for transitions to end. */
async function settle(page: Page) {
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    const finite = document
      .getAnimations()
      .filter((each) => each.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finite.map((each) => each.finished));
  });
}

async function axeViolations(page: Page) {
  // The app has no frames, so axe needs no second page to join their results in.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(wcag22AA).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** Text and controls that cross a side of the window. The app's root clips, so its scroll width hides them. */
function sidewaysOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll("[dir], [role], a, button, input, textarea")]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const crosses = width > 1 && (left < -1 || right > innerWidth + 1);
        return crosses && !element.closest("[aria-hidden=true]") && !scrollsSideways(element.parentElement);
      })
      .map((element) => `<${element.localName}> ${element.ariaLabel ?? element.textContent?.slice(0, 60)}`);
  });
}

/**
 * Holds what the page shows to WCAG 2.2 AA in both themes, and to the smallest phone's width.
 * With PORCHLIGHT_SHOTS=FOLDER it first saves NAME-THEME-WIDTH.png there.
 */
export async function checkScreen(page: Page, name: string) {
  const size = page.viewportSize() ?? smallestPhone;
  const dark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  // The page's own theme comes last, so that it is left as it was found.
  const themes = dark ? (["light", "dark"] as const) : (["dark", "light"] as const);
  const show = async (colorScheme: "dark" | "light", viewport: typeof size) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await settle(page);
  };

  const folder = process.env.PORCHLIGHT_SHOTS;
  if (folder) {
    for (const theme of themes) {
      for (const shotSize of shotSizes) {
        await show(theme, shotSize);
        await page.screenshot({ path: path.join(folder, `${name}-${theme}-${shotSize.width}.png`) });
      }
    }
  }

  await show(themes[1], smallestPhone);
  await expect.poll(() => sidewaysOverflow(page), `${name} fits 320 points`).toEqual([]);
  for (const theme of themes) {
    await show(theme, size);
    await expect.poll(() => axeViolations(page), `${name} meets WCAG 2.2 AA in ${theme}`).toEqual([]);
  }
}
