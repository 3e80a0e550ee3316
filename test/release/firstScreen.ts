import { gzipSync } from "node:zlib";
import type { Page } from "@playwright/test";
import { sum } from "es-toolkit";

export const MAX_FIRST_SCREEN_GZIP_KB = 1100;

/** Text of Welcome, the first screen of a new visitor. */
export const FIRST_SCREEN_TEXT = "Sign in with campus e-mail";

/** Loads `url`, and returns the gzipped size of every script requested before the first screen is in the DOM. */
export async function measureFirstScreenGzipKb(page: Page, url: string) {
  await page.addInitScript((expectedText) => {
    new MutationObserver((_records, observer) => {
      if (!document.body?.textContent.includes(expectedText)) return;
      performance.mark("firstScreen");
      observer.disconnect();
    }).observe(document, { childList: true, subtree: true });
  }, FIRST_SCREEN_TEXT);
  await page.goto(url);
  await page.getByText(FIRST_SCREEN_TEXT).waitFor();
  // A request gets its resource timing entry only once it has finished.
  await page.waitForLoadState("networkidle");

  const scriptUrls = await page.evaluate(() => {
    const firstScreenTime = Number(performance.getEntriesByName("firstScreen")[0]?.startTime);
    return performance
      .getEntriesByType("resource")
      .filter(({ name, startTime }) => new URL(name).pathname.endsWith(".js") && startTime <= firstScreenTime)
      .map(({ name }) => name);
  });
  if (scriptUrls.length === 0) throw new Error(`No script request was recorded for ${url}.`);
  const byteCounts = await Promise.all(
    scriptUrls.map(async (scriptUrl) => {
      const response = await page.request.get(scriptUrl);
      return gzipSync(await response.body()).length;
    }),
  );
  return Math.ceil(sum(byteCounts) / 1000);
}
