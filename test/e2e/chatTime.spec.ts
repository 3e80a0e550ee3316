import { limits, MINUTE_MS, SECOND_MS } from "@porchlight/domain/limits";
import type { Page } from "@playwright/test";
import { ageBy, skipAhead } from "../../dev/timeTravel";
import { checkScreen, expect, test } from "../support/browser";
import { chatPair, storedChat } from "../support/chatPair";
import { chatWindow } from "../support/chatWindow";
import { services } from "../support/services";
import { say } from "../support/students";

const offBy = (minutes: number) => ({
  prepare: (page: Page) => page.clock.setSystemTime(Date.now() + minutes * MINUTE_MS),
});

test(
  "at zero both see Chat summary, on clocks ten minutes off",
  { tag: "@accept-06" },
  async ({ openApp }) => {
    const { seeker, helper, chatId } = await chatPair();
    const both = [
      chatWindow(await openApp(seeker, offBy(10))),
      chatWindow(await openApp(helper, offBy(-10))),
    ];
    const endsAt = () => Number(seeker.activity.chat?.endsAt);
    const leave = (ms: number) => ageBy(services, seeker.uid, endsAt() - Date.now() - ms);
    for (const each of both) await each.expectCountdownTo(endsAt);

    await leave(2 * MINUTE_MS);
    for (const each of both) {
      await expect(each.page.getByText("Two minutes left")).toBeVisible();
      await each.expectCountdownTo(endsAt);
      await expect(each.input).toBeEditable();
    }
    await checkScreen(both[0]!.page, "chat-ending");

    await leave(2 * SECOND_MS);
    for (const each of both) {
      await expect(each.summary).toBeVisible();
      await expect(each.page.getByText(/^20 minutes with/)).toBeVisible();
      await expect(each.input).toHaveCount(0);
    }
    await expect.poll(async () => (await storedChat(chatId)).state).toBe("ended");
    expect(await say(seeker, "too late")).toMatchObject({ refusal: "chat_over" });
  },
);

test(
  "Extend needs both, adds ten minutes, and is refused a third time",
  { tag: "@accept-07" },
  async ({ openApp }) => {
    const { seeker, helper, chatId } = await chatPair();
    const s = chatWindow(await openApp(seeker));
    const h = chatWindow(await openApp(helper));

    await s.choose(/^Extend/);
    await h.button("Not now").click();
    await expect(s.page.getByText("can’t stay longer")).toBeVisible();

    await h.choose(/^Extend/);
    await expect(s.page.getByText(`${helper.user.username} asks for 10 more minutes`)).toBeVisible();
    await s.send("let me think");
    await expect(h.bubble("let me think")).toBeVisible();
    await checkScreen(s.page, "chat-extend");
    await skipAhead(services, seeker.uid, limits.extendAnswerMs);
    await expect(h.page.getByText("There was no answer in time")).toBeVisible();

    const { endsAt } = await storedChat(chatId);
    await s.choose(/^Extend/);
    await h.button("Agree").click();
    for (const each of [s, h]) await each.expectCountdownTo(() => endsAt + 10 * MINUTE_MS);

    await Promise.all([s.choose(/^Extend/), h.choose(/^Extend/)]);
    for (const each of [s, h]) await each.expectCountdownTo(() => endsAt + 20 * MINUTE_MS);

    await s.choose(/^Extend/);
    await expect(
      s.page.getByText("You’ve added time twice already. A chat can last up to 40 minutes."),
    ).toBeVisible();
    await expect(seeker.call("extendChat", { chatId, answer: "ask", extensions: 2 })).rejects.toThrow(
      "twice already",
    );
    expect(await storedChat(chatId)).toMatchObject({
      state: "active",
      extensions: 2,
      endsAt: endsAt + 20 * MINUTE_MS,
    });
  },
);
