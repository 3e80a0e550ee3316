import { randomUUID } from "node:crypto";
import { watchActivity } from "@porchlight/client/account";
import { loadLocalScreen } from "@porchlight/client/chat/localScreen";
import { startMessenger } from "@porchlight/client/chat/messenger";
import { createChatStore } from "@porchlight/client/chat/state";
import { timelineOf } from "@porchlight/client/chat/timeline";
import type { Student } from "./students";

function fail(error: unknown) {
  throw error;
}

/** The app's messenger with no screen. Hand a later one the same `disk` for a restart. */
export function openMessenger(student: Student, disk = new Map<string, string>()) {
  const store = createChatStore();
  const listeners = new Set<() => void>();
  let online = true;
  const messenger = startMessenger(
    student.client,
    student.uid,
    {
      read: async (name, schema) =>
        disk.has(name) ? schema.parse(JSON.parse(String(disk.get(name)))) : null,
      write: async (name, value) =>
        void (value === null ? disk.delete(name) : disk.set(name, JSON.stringify(value))),
      network: {
        isOnline: () => online,
        subscribe(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
      newId: randomUUID,
      loadLocalScreen: (chatId) => loadLocalScreen(student.client, student.uid, chatId),
      report: fail,
    },
    store,
  );
  const unwatch = watchActivity(student.client, student.uid, {
    next: (activity) => activity && messenger.follow(activity),
    error: fail,
  });

  return {
    ...messenger,
    store,
    disk,
    listeners,
    setOnline(next: boolean) {
      online = next;
      for (const listener of listeners) listener();
    },
    timeline() {
      const seat = student.activity.chat ?? student.activity.summary;
      return seat ? timelineOf(seat, store.getState()) : [];
    },
    stop() {
      unwatch();
      messenger.stop();
    },
  };
}
