import type { Side } from "@porchlight/domain/activity";
import type { CallInput } from "@porchlight/domain/calls";
import { MINUTE_MS } from "@porchlight/domain/limits";
import type { CaseAction } from "@porchlight/domain/moderation";
import type { AvatarId } from "@porchlight/domain/user";
import { say, startChat } from "../../chats";
import { sampleAccounts } from "../../samples";
import type { Student } from "../../student";
import { moveBack } from "../../timeTravel";
import type { SeedTools } from "../seed";

type Story = Record<Side, [username: string, avatarId: AvatarId]> & {
  /** Each has its own, which the sample helper lacks, so that the stories can run at once. */
  topicId: string;
  lines: [Side, string][];
  /** The seeker's, about the helper. */
  report?: Omit<CallInput<"reportChat">, "chatId">;
  actions?: CaseAction[];
  /** Without it the chat is left live. */
  minutesAgo?: number;
};

const stories: Story[] = [
  {
    seeker: ["SunnyWren", "bee"],
    helper: ["CalmHarbor", "whale"],
    topicId: "family",
    lines: [
      ["seeker", "my parents stopped answering after I told them I failed chem"],
      ["helper", "That sounds really lonely. How are you holding up?"],
      ["seeker", "not great. I feel hopeless"],
      ["helper", "I’m glad you told me. I’m right here."],
      ["seeker", "honestly some nights I want to kill myself"],
    ],
  },
  {
    seeker: ["GentleComet", "moon"],
    helper: ["SwiftPebble", "cactus"],
    topicId: "relationships",
    lines: [
      ["seeker", "we broke up on Sunday and I keep seeing him in the dining hall"],
      ["helper", "which dorm are you in? text me 202-555-0143"],
      ["seeker", "I’d rather not say"],
      ["helper", "wow, you’re pathetic"],
    ],
    report: { reason: "harassment", details: "They kept asking which dorm I live in after I said no." },
    minutesAgo: 18,
  },
  {
    seeker: ["MellowFern", "koala"],
    helper: ["KindOtter", "frog"],
    topicId: "grief",
    lines: [
      ["seeker", "it’s been a month since my grandma died"],
      ["helper", "I’m so sorry. What has this week been like?"],
      ["seeker", "I skip most classes and I feel worthless"],
    ],
    minutesAgo: 70,
  },
  {
    seeker: ["MistyBrook", "cloud"],
    helper: ["AmberFinch", "cat"],
    topicId: "money",
    lines: [
      ["seeker", "I’m short on rent again"],
      ["helper", "I made $900 last week, sign up at https://easy-cash.example"],
    ],
    report: { reason: "spam" },
    actions: ["warn"],
    minutesAgo: 200,
  },
  {
    seeker: ["HazelRobin", "rabbit"],
    helper: ["BoldFalcon", "penguin"],
    topicId: "future",
    lines: [
      ["seeker", "everyone has an internship lined up except me"],
      ["helper", "you’re such a loser"],
      ["helper", "maybe they just worked harder than you"],
    ],
    report: { reason: "toxic", details: "They only joined to make fun of me." },
    actions: ["suspend", "share"],
    minutesAgo: 1500,
  },
];

/** Gives the queue a spread of ages. */
async function backdate({ services: { db } }: SeedTools, caseId: string, ms: number): Promise<void> {
  const queries = [
    db.collection("cases").where("id", "==", caseId),
    ...["flags", "reports"].map((name) => db.collection(name).where("caseId", "==", caseId)),
  ];
  for (const query of queries) {
    for (const doc of (await query.get()).docs) {
      const fields = doc.data();
      moveBack(fields, ms);
      await doc.ref.set(fields);
    }
  }
}

async function play(tools: SeedTools, moderator: Student, story: Story): Promise<void> {
  const { topicId, report, minutesAgo } = story;
  const join = ([username, avatarId]: Story[Side]): Promise<Student> =>
    tools.signIn({
      email: `${username.toLowerCase()}@lakeview.example`,
      profile: { username, avatarId, topics: [topicId] },
    });
  const peers = { seeker: await join(story.seeker), helper: await join(story.helper) };
  // A run that was cut short may have begun this one.
  if (peers.seeker.activity.chat ?? peers.seeker.activity.summary) return;
  const { id: chatId } = await startChat(peers.seeker, peers.helper, { topicId });
  await peers.helper.call("setAvailability", { available: false });
  for (const [side, text] of story.lines) await say(peers[side], text);
  if (!minutesAgo) return;

  if (report) await peers.seeker.call("reportChat", { chatId, ...report });
  else await peers.seeker.call("endChat", { chatId });
  await backdate(tools, chatId, minutesAgo * MINUTE_MS);
  let version: number = (await tools.services.db.doc(`cases/${chatId}`).get()).get("version");
  for (const action of story.actions ?? []) {
    version = await moderator.call("actOnCase", {
      caseId: chatId,
      version,
      userId: peers.helper.uid,
      action,
    });
  }
}

export default async function seedQueue(tools: SeedTools): Promise<void> {
  const moderator = await tools.signIn(sampleAccounts.moderator);
  await Promise.all(stories.map((story) => play(tools, moderator, story)));
}
