import { expect, test } from "vitest";
import { worthKeeping } from "./keepOnDisk";

const heldMessage = { id: "message", chatId: "chat", text: "Thank you", stage: "held" };

function getStoredOutbox({ isEndAcknowledged }) {
  const endCall = {
    id: "call",
    chatId: "chat",
    name: "endChat",
    effect: { leftAt: 1 },
    done: isEndAcknowledged,
  };
  return worthKeeping({ calls: [endCall], outgoing: [heldMessage] }, null, () => false).outgoing;
}

test("a held message stays on disk while the End that follows it is pending", () => {
  expect(getStoredOutbox({ isEndAcknowledged: false })).toEqual([heldMessage]);
});

test("a held message leaves the disk once the server has ended the chat", () => {
  expect(getStoredOutbox({ isEndAcknowledged: true })).toEqual([]);
});
