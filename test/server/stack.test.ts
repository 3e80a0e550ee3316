import { limits } from "@porchlight/domain/limits";
import { expect, test } from "vitest";
import { skipAhead } from "../../dev/timeTravel";
import { services } from "../support/services";
import { messagesOf, newCampus, newStudent, pushesTo, say, startChat } from "../support/students";

test("the local stack pushes an offer, carries a chat and ends it on time", async () => {
  const campus = await newCampus();
  const [seeker, helper] = await Promise.all([newStudent(campus), newStudent(campus)]);

  const chat = await startChat(seeker, helper);
  await expect.poll(() => pushesTo(helper)).toMatchObject([{ kind: "offer", id: chat.id }]);

  await say(seeker, "Hi");
  expect(await messagesOf(helper)).toMatchObject([{ body: "Hi", senderId: chat.seat }]);

  await skipAhead(services, seeker.uid, limits.chatMs);
  expect(await helper.until(({ activity }) => activity.summary)).toMatchObject({ ending: "time" });
});
