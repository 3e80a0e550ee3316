import { expect, type Page } from "@playwright/test";

/** What a browser logs by itself when it has no connection, or when a server is down. */
export const connectionNoise = [/Failed to load resource/, /blocked by CORS policy/, /@firebase\/firestore/];

/** The Chat and Chat summary screens of one browser. */
export function chatWindow(page: Page) {
  const input = page.getByRole("textbox", { name: "Message" });
  const list = page.getByRole("group", { name: "Messages" });
  const button = (name: string | RegExp) => page.getByRole("button", { name, exact: true });
  const choose = async (name: string | RegExp) => {
    await button("Chat menu").click();
    await button(name).click();
  };
  return {
    page,
    input,
    list,
    button,
    choose,
    cards: page.getByRole("group", { name: "Safety card" }),
    summary: page.getByRole("heading", { name: "Chat summary" }),
    bubble: (text: string) => list.getByRole("group", { name: /said$/ }).filter({ hasText: text }),
    async send(text: string) {
      await input.fill(text);
      await input.press("Enter");
    },
    async end() {
      await choose("End");
      await page.getByRole("dialog").getByRole("button", { name: "End chat" }).click();
    },
    async expectCountdownTo(endsAt: () => number | undefined) {
      await expect
        .poll(async () => {
          const [minutes = NaN, seconds = NaN] = (await page.getByRole("timer").innerText())
            .split(":")
            .map(Number);
          return Math.abs(60 * minutes + seconds - (Number(endsAt()) - Date.now()) / 1000);
        })
        .toBeLessThan(5);
    },
    disk: () => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage })),
  };
}
