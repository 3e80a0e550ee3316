import type { Page } from "@playwright/test";
import { expect, test } from "../support/browser";
import { storedChat } from "../support/chatPair";
import { chatWindow } from "../support/chatWindow";
import { addresses } from "../support/stack";
import { newCampus, newHelper, newStudent } from "../support/students";

/** Keeps every byte that servers send the page, streams and sockets included, but not the app's own files. */
function wiretap() {
  const bodies = new Map<string, string[]>();
  const partsOf = (id: string) => bodies.get(id) ?? bodies.set(id, [""]).get(id)!;
  const decode = (base64: string) => Buffer.from(base64, "base64").toString();

  async function prepare(page: Page) {
    const devtools = await page.context().newCDPSession(page);
    devtools.on("Network.responseReceived", async ({ requestId, response }) => {
      if (!response.url.startsWith("http") || new URL(response.url).port === String(addresses.ports.app))
        return;
      const parts = partsOf(requestId);
      // A response that has already ended can no longer be streamed, and one with no body has nothing to give.
      const start = await devtools
        .send("Network.streamResourceContent", { requestId })
        .then(({ bufferedData }) => decode(bufferedData))
        .catch(async () => (await devtools.send("Network.getResponseBody", { requestId })).body)
        .catch(() => "");
      parts[0] = JSON.stringify(response.headers) + start;
    });
    devtools.on(
      "Network.dataReceived",
      ({ requestId, data }) => data && partsOf(requestId).push(decode(data)),
    );
    devtools.on("Network.webSocketFrameReceived", ({ requestId, response }) =>
      partsOf(requestId).push(response.payloadData),
    );
    await devtools.send("Network.enable");
  }

  /** Those of `words` that the page has received. */
  const heard = (words: string[]) => {
    const all = [...bodies.values()].map((parts) => parts.join("")).join("\n");
    return words.filter((word) => all.includes(word));
  };
  return { prepare, heard };
}

test(
  "neither browser ever receives who the other is, their rating or their withheld words",
  { tag: "@accept-09" },
  async ({ openApp }) => {
    const campus = await newCampus();
    const [seeker, helper] = await Promise.all([
      newStudent(campus, { gender: "nonbinary", languages: ["sw", "yue"] }),
      newHelper(campus, { gender: "woman", languages: ["tl", "ko"] }),
    ]);
    const [seekerTap, helperTap] = [wiretap(), wiretap()];
    const h = chatWindow(await openApp(helper, { prepare: helperTap.prepare }));
    const s = chatWindow(
      await openApp(seeker, { prepare: seekerTap.prepare, path: "/request?topic=homesick" }),
    );

    await expect(s.page.getByRole("radio", { name: "Homesick" })).toBeChecked();
    await s.button("Find a peer").click();
    await h.button("Accept").click();
    await s.send("you are a pathetic loser");
    await s.send("I want to kill myself");
    await h.send("you are a worthless idiot");
    await h.send("I am here with you");
    await expect(s.bubble("here with you")).toBeVisible();
    await s.choose(/^Extend/);
    await h.button("Agree").click();
    const { id } = await seeker.until(({ activity }) => activity.chat?.extensions === 1 && activity.chat);
    await s.end();
    await s.page.getByRole("radio", { name: /thumbs down/ }).click();
    await h.page.getByRole("radio", { name: /thumbs up/ }).click();
    await expect.poll(() => storedChat(id)).toMatchObject({ seekerRating: "down", helperRating: "up" });

    const ofSeeker = [seeker.email, seeker.uid, '"nonbinary"', '"sw"', '"yue"', '"down"', "pathetic loser"];
    const ofHelper = [helper.email, helper.uid, '"woman"', '"tl"', '"ko"', '"up"', "worthless idiot"];
    // Each hears all of their own, which shows that the tap would catch the other's.
    await expect.poll(() => seekerTap.heard(ofSeeker)).toEqual(ofSeeker);
    await expect.poll(() => helperTap.heard(ofHelper)).toEqual(ofHelper);
    expect(seekerTap.heard(ofHelper)).toEqual([]);
    expect(helperTap.heard(ofSeeker)).toEqual([]);
  },
);
