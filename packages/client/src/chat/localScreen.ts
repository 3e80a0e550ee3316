import { keywordSchema } from "@porchlight/domain/safety/keyword";
import type { ScreenLists } from "@porchlight/domain/calls/chat";
import { readableContactsOf, type Sender } from "@porchlight/domain/message";
import { createScreen, type Verdict } from "@porchlight/domain/safety/screen";
import { collection, doc, getDocFromServer, getDocsFromServer, query, where } from "firebase/firestore";
import { call } from "../call";
import type { Client } from "../client";
import type { LocalScreen } from "./state";

async function readLists({ db }: Client, uid: string, chatId: string): Promise<ScreenLists> {
  const { campusId } = (await getDocFromServer(doc(db, "chats", chatId, "senders", uid))).data() as Sender;
  const [keywords, ...resources] = await Promise.all([
    getDocsFromServer(collection(db, "keywords")),
    ...[campusId, null].map((id) =>
      getDocsFromServer(query(collection(db, "resources"), where("campusId", "==", id))),
    ),
  ]);
  return {
    keywords: keywords.docs.flatMap((each) => keywordSchema.safeParse(each.data()).data ?? []),
    readable: resources.flatMap(({ docs }) => docs.flatMap((each) => readableContactsOf(each.data()))),
  };
}

/**
 * The server's screen, on this device. The check hands over its cached lists in one call; only an app that
 * starts in an outage has to read them document by document.
 */
export async function loadLocalScreen(client: Client, uid: string, chatId: string): Promise<LocalScreen> {
  const { keywords, readable } = await call(client, "screenLists", { chatId }).catch(() =>
    readLists(client, uid, chatId),
  );
  const screen = createScreen(keywords);
  const verdicts = new Map<string, Verdict>();
  return (text) => {
    const verdict = verdicts.get(text) ?? screen(text, readable);
    verdicts.set(text, verdict);
    return verdict;
  };
}
